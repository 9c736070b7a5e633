import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme';
import { themedStyles } from './ThemeContext';

export type Tone = 'accent' | 'caution' | 'danger';

interface Props extends ViewProps {
  readonly tone: Tone;
  readonly heading?: string;
  /** Bold words that open the text, so that the tone never speaks alone. */
  readonly lead?: string;
  readonly text?: string;
}

export function Notice({
  tone,
  heading,
  lead,
  text,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.notice,
        styles[tone],
        heading !== undefined && styles.roomy,
        style,
      ]}
      {...rest}
    >
      {heading !== undefined && (
        <Text preset="heading" colour={tone} role="heading">
          {heading}
        </Text>
      )}
      {text !== undefined && (
        <Text preset="small">
          {lead !== undefined && (
            <Text preset="label" colour={tone}>{`${lead}: `}</Text>
          )}
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  notice: {
    paddingHorizontal: SPACE.m,
    paddingVertical: 6,
    gap: 6,
    borderRadius: RADIUS.control,
  },
  roomy: {
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderRadius: RADIUS.panel,
  },
  accent: { backgroundColor: colours.accentSoft },
  caution: { backgroundColor: colours.cautionSoft },
  danger: { backgroundColor: colours.dangerSoft },
}));
