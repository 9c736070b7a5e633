import type { ReactElement } from 'react';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme';
import { themedStyles } from './ThemeContext';

interface Props {
  readonly mark: string;
  readonly label: string;
  readonly chosen: boolean;
  /** Set apart from the scores above it. */
  readonly exceptional?: boolean;
  readonly onPress: () => void;
  readonly testID: string;
}

/** A radio row. Choosing it changes colours alone, so nothing moves under the thumb. */
export function ScoreOption({
  mark,
  label,
  chosen,
  exceptional,
  ...press
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      guard="any"
      style={[
        styles.option,
        exceptional && styles.exceptional,
        chosen && styles.chosen,
      ]}
      {...press}
    >
      <Text
        preset={exceptional ? 'label' : 'title'}
        colour={chosen ? 'onAccent' : 'accent'}
        style={styles.mark}
      >
        {mark}
      </Text>
      <Text colour={chosen ? 'onAccent' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACE.s,
    paddingVertical: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colours.divider,
    backgroundColor: colours.well,
  },
  exceptional: {
    marginTop: SPACE.xs,
    borderStyle: 'dashed',
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
  chosen: { borderColor: colours.accent, backgroundColor: colours.accent },
  mark: {
    minWidth: 44,
    flexShrink: 0,
    paddingHorizontal: SPACE.xs,
    textAlign: 'center',
  },
  label: { flex: 1 },
}));
