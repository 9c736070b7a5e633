import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACE, type BandColour, type Preset } from './theme';
import { useTheme } from './ThemeContext';

interface Props {
  readonly band: BandColour;
  readonly label: string;
  /** Outlined rather than filled, while the band is only a lower bound. */
  readonly provisional?: boolean;
  readonly preset?: Preset;
  readonly testID?: string;
}

export const BandChip = memo(function Chip({
  band,
  label,
  provisional,
  preset = 'label',
  testID,
}: Props): ReactElement {
  const colour = useTheme().colours[band];
  return (
    <View
      style={[
        styles.chip,
        { borderColor: colour },
        !provisional && { backgroundColor: colour },
      ]}
    >
      <Text
        testID={testID}
        preset={preset}
        colour={provisional ? band : 'onAccent'}
      >
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: 6,
  },
});
