import { ITEM_CODES, LIMB_OF, type ItemCode } from './items';
import { isBlank } from './typedText';

export type Answer =
  | { readonly kind: 'scored'; readonly value: number }
  | { readonly kind: 'untestable'; readonly reason: string };

/** An absent item is unanswered. */
export type Answers = Readonly<Partial<Record<ItemCode, Answer>>>;

export function scoreOf(answer: Answer | undefined): number | undefined {
  return answer?.kind === 'scored' ? answer.value : undefined;
}

export function reasonOf(answer: Answer | undefined): string | undefined {
  return answer?.kind === 'untestable' ? answer.reason : undefined;
}

export function isAnswered(answer: Answer | undefined): boolean {
  return (
    answer !== undefined &&
    (answer.kind === 'scored' || !isBlank(answer.reason))
  );
}

export function unansweredItems(answers: Answers): ItemCode[] {
  return ITEM_CODES.filter(code => !isAnswered(answers[code]));
}

export function isComa(answers: Answers): boolean {
  return scoreOf(answers['1a']) === 3;
}

/** The non-weak limb is tested first, so the other side of a pair comes before the list's order. */
export function nextItem(
  answers: Answers,
  answered: ItemCode,
): ItemCode | undefined {
  const open = unansweredItems(answers);
  const position = ITEM_CODES.indexOf(answered);
  return (
    open.find(code => code === LIMB_OF[answered]?.otherSide) ??
    open.find(code => ITEM_CODES.indexOf(code) > position) ??
    open[0]
  );
}
