import { memo, useDeferredValue, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Disclosure } from '../../components/Disclosure';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { RADIUS, SPACE } from '../../components/theme';
import { themedStyles } from '../../components/ThemeContext';
import type { PatientCardId } from '../../state/content/patientCards';
import { SCALE, type ItemDefinition } from '../../state/content/scale';
import { useAnswers, useLanguage, useWords } from '../../state/hooks';
import { isAnswered, isComa } from '../../state/rules/answers';
import { noteFor } from '../../state/rules/notes';
import { CardHeading } from './CardHeading';
import { ItemOptions } from './ItemOptions';
import { PatientCardButtons } from './PatientCardButtons';
import type { CardScroller } from './useCardScroller';
import type { Guide } from './useGuide';

interface Props {
  readonly item: ItemDefinition;
  readonly scroller: CardScroller;
  readonly guide: Guide;
  readonly onShowCard: (card: PatientCardId) => void;
}

/** Each part that changes subscribes by itself, so that an answer leaves the card's text alone. */
export const ItemCard = memo(function Card({
  item,
  scroller,
  guide,
  onShowCard,
}: Props): ReactElement {
  const styles = useStyles();
  const words = useWords().exam;
  const { code, title } = item;
  const missing = useAnswers(
    (answers, { showMissing }) => showMissing && !isAnswered(answers[code]),
  );
  return (
    <View
      ref={scroller.refFor(code)}
      testID={`card-${code}`}
      collapsable={false}
      style={[styles.card, missing && styles.missing]}
    >
      <CardHeading item={item} />
      {missing && (
        <Text
          testID={`missing-${code}`}
          preset="cellMark"
          colour="onAccent"
          style={styles.missingTab}
        >
          {words.notScored}
        </Text>
      )}
      <Text>{item.prompt}</Text>
      <Advice item={item} />
      {item.images.length > 0 && (
        <PatientCardButtons cards={item.images} onShow={onShowCard} />
      )}
      <ItemOptions item={item} scroller={scroller} guide={guide} />
      <CrossItemNote item={item} />
      <View style={styles.tools}>
        <Disclosure
          testID={`instructions-${code}`}
          label={words.instructions}
          subject={title}
          paragraphs={item.instructions.split('\n\n')}
          beside={<ClearButton item={item} guide={guide} />}
        />
      </View>
    </View>
  );
});

/** The most-missed rule, and in coma what the cue said of this item. */
function Advice({
  item: { code, rule, comaAdvice },
}: Pick<Props, 'item'>): ReactElement {
  const words = useWords().exam;
  const { tiers } = SCALE[useLanguage()].coma;
  const advice = useAnswers(answers => (isComa(answers) ? comaAdvice : null));
  const tier = tiers.find(({ key }) => key === advice?.tier);
  return (
    <>
      <Text preset="small" colour="muted">
        {rule}
      </Text>
      {advice && tier && (
        <Notice
          testID={`coma-${code}`}
          tone="caution"
          lead={words.coma}
          text={`${advice.text} ${tier.label}.`}
        />
      )}
    </>
  );
}

function CrossItemNote({
  item: { code },
}: Pick<Props, 'item'>): ReactElement | null {
  const words = useWords().exam;
  const { notes } = SCALE[useLanguage()];
  const note = useAnswers(answers => noteFor(answers, code));
  return note ? (
    <Notice
      testID={`note-${code}`}
      tone="caution"
      lead={words.note}
      text={notes[note]}
    />
  ) : null;
}

/** Hidden rather than absent: adding it at each first answer laid the whole list out again. */
function ClearButton({
  item: { code, title },
  guide,
}: Pick<Props, 'item' | 'guide'>): ReactElement {
  const styles = useStyles();
  const { clear } = useWords().exam;
  // Deferred, because the frame that shows the answer need not wait for this.
  const hidden = useDeferredValue(
    useAnswers(answers => answers[code] === undefined),
  );
  return (
    <Button
      testID={hidden ? undefined : `clear-${code}`}
      kind="quiet"
      guard="any"
      label={clear}
      aria-label={`${clear}: ${title}`}
      aria-hidden={hidden}
      disabled={hidden}
      style={hidden && styles.hidden}
      onPress={() => guide.answer({ type: 'clear', code })}
    />
  );
}

const useStyles = themedStyles(({ colours }) => ({
  card: {
    paddingHorizontal: 10,
    paddingTop: 10,
    gap: 6,
    borderRadius: RADIUS.panel,
    borderWidth: 2,
    borderColor: colours.surface,
    backgroundColor: colours.surface,
  },
  missing: { borderColor: colours.danger },
  // Sits on the border, so that answering moves nothing.
  missingTab: {
    position: 'absolute',
    top: -10,
    right: SPACE.m,
    paddingHorizontal: SPACE.s,
    lineHeight: 18,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colours.danger,
  },
  hidden: { opacity: 0 },
  tools: { marginTop: -SPACE.xs },
}));
