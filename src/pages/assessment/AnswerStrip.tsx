import { memo, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Chevron } from '../../components/Chevron';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { SPACE, TARGET, type Colour } from '../../components/theme';
import { themedStyles } from '../../components/ThemeContext';
import { useAnswers, useWords } from '../../state/hooks';
import { isAnswered, scoreOf, type Answers } from '../../state/rules/answers';
import { ITEM_CODES, type ItemCode } from '../../state/rules/items';
import { noteFor } from '../../state/rules/notes';

interface Props {
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** One button, because fifteen cells across a phone are each too narrow for a thumb. */
export function AnswerStrip({ onPress, style }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.strip, style]}>
      {ITEM_CODES.map(code => (
        <Cell key={code} code={code} />
      ))}
      <View style={styles.opener}>
        <Chevron towards="down" />
      </View>
      <Tappable
        testID="overview-open"
        aria-label={useWords().exam.overview}
        style={styles.cover}
        onPress={onPress}
      />
    </View>
  );
}

type Look = 'open' | 'missing' | 'zero' | 'deficit' | 'noted';

const MARK_COLOURS: Readonly<Record<Look, Colour>> = {
  open: 'muted',
  missing: 'danger',
  zero: 'accent',
  deficit: 'onAccent',
  noted: 'onAccent',
};

const UNANSWERED_MARKS: Readonly<Partial<Record<Look, string>>> = {
  open: '–',
  missing: '?',
};

function lookOf(answers: Answers, code: ItemCode, showMissing: boolean): Look {
  if (!isAnswered(answers[code])) {
    return answers[code] || showMissing ? 'missing' : 'open';
  }
  if (noteFor(answers, code)) {
    return 'noted';
  }
  return scoreOf(answers[code]) ? 'deficit' : 'zero';
}

const Cell = memo(function StripCell({
  code,
}: {
  readonly code: ItemCode;
}): ReactElement {
  const styles = useStyles();
  const { untestableShort } = useWords().exam;
  const answer = useAnswers(answers => answers[code]);
  const look = useAnswers((answers, { showMissing }) =>
    lookOf(answers, code, showMissing),
  );
  const answeredMark = String(scoreOf(answer) ?? untestableShort);
  const mark = UNANSWERED_MARKS[look] ?? answeredMark;
  return (
    <View aria-hidden style={styles.cell}>
      <Text preset="cellCode" colour="muted" style={styles.centred}>
        {look === 'noted' ? `${code}!` : code}
      </Text>
      <Text
        testID={`strip-${code}`}
        preset={mark === untestableShort ? 'cellCode' : 'cellMark'}
        colour={MARK_COLOURS[look]}
        style={[styles.centred, styles.mark, styles[look]]}
      >
        {mark}
      </Text>
    </View>
  );
});

const useStyles = themedStyles(({ colours }) => ({
  // Lies over the cells, so that a screen reader meets one button and not thirty fragments.
  cover: { position: 'absolute', inset: 0 },
  strip: {
    height: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: SPACE.s,
  },
  opener: {
    width: 20,
    alignItems: 'center',
    paddingTop: 14,
    paddingRight: SPACE.xs,
  },
  cell: { flex: 1, height: 36 },
  centred: { textAlign: 'center' },
  mark: { height: 22, lineHeight: 22, borderRadius: 4, overflow: 'hidden' },
  open: { backgroundColor: colours.well },
  missing: { backgroundColor: colours.dangerSoft },
  zero: { backgroundColor: colours.accentSoft },
  deficit: { backgroundColor: colours.accent },
  noted: { backgroundColor: colours.caution },
}));
