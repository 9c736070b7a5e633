import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choices } from '../../components/Choices';
import { ScoreOption } from '../../components/ScoreOption';
import { SPACE } from '../../components/theme';
import type { ItemDefinition } from '../../state/content/scale';
import { useActions, useAnswers, useWords } from '../../state/hooks';
import { reasonOf, scoreOf } from '../../state/rules/answers';
import type { ItemCode } from '../../state/rules/items';
import { isBlank, REASON_LIMIT } from '../../state/rules/typedText';
import { LimitedField } from './LimitedField';
import type { CardScroller } from './useCardScroller';
import type { Guide } from './useGuide';

interface Props {
  readonly item: ItemDefinition;
  readonly scroller: CardScroller;
  readonly guide: Guide;
}

export const ItemOptions = memo(function Options({
  item,
  scroller,
  guide,
}: Props): ReactElement {
  const { code, title, options, allowsUntestable } = item;
  return (
    <>
      <View
        role="radiogroup"
        aria-label={`${code} ${title}`}
        style={styles.options}
      >
        {options.map(({ score, label }) => (
          <Score
            key={score}
            code={code}
            value={score}
            label={label}
            guide={guide}
          />
        ))}
        {allowsUntestable && <Untestable code={code} guide={guide} />}
      </View>
      {allowsUntestable && (
        <Reason item={item} scroller={scroller} guide={guide} />
      )}
    </>
  );
});

interface OptionProps {
  readonly code: ItemCode;
  readonly guide: Guide;
}

function Score({
  code,
  value,
  label,
  guide,
}: OptionProps & {
  readonly value: number;
  readonly label: string;
}): ReactElement {
  const chosen = useAnswers(answers => scoreOf(answers[code]) === value);
  return (
    <ScoreOption
      testID={`option-${code}-${value}`}
      mark={String(value)}
      label={label}
      chosen={chosen}
      onPress={() => guide.answer({ type: 'score', code, value })}
    />
  );
}

function Untestable({ code, guide }: OptionProps): ReactElement {
  const words = useWords().exam;
  const chosen = useAnswers(answers => answers[code]?.kind === 'untestable');
  return (
    <ScoreOption
      testID={`option-${code}-UN`}
      exceptional
      mark={words.untestableShort}
      label={words.untestable}
      chosen={chosen}
      onPress={() => guide.answer({ type: 'untestable', code })}
    />
  );
}

function Reason({
  item: { code, untestableReasons },
  scroller,
  guide,
}: Props): ReactElement | null {
  const words = useWords().exam;
  const actions = useActions();
  const reason = useAnswers(answers => reasonOf(answers[code]));
  return reason === undefined ? null : (
    <>
      <Choices
        label={words.reason}

        choices={untestableReasons.map((value, index) => ({
          value,
          label: value,
          testID: `quick-reason-${code}-${index}`,
        }))}
        chosen={reason}
        onChoose={text => guide.answer({ type: 'reason', code, text })}
      />
      <LimitedField
        testID={`reason-${code}`}
        label={words.reason}
        hint={words.reasonHint}
        error={isBlank(reason) ? words.reasonRequired : undefined}
        limit={REASON_LIMIT}
        value={reason}
        onChangeText={text => actions.answer({ type: 'reason', code, text })}
        onSubmitEditing={() => guide.moveOn(code)}
        onFocusChange={scroller.onFieldFocus}
      />
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACE.xs, paddingTop: 2 } });
