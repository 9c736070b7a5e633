import { scoreOf, unansweredItems, type Answers } from './answers';
import { bandOf, type BandKey } from './bands';
import { ITEM_CODES, MAX_SCORE } from './items';

export interface Summary {
  readonly total: number;
  readonly answered: number;
  readonly complete: boolean;
  readonly hasUntestable: boolean;
  /** The band of the total so far. It is only a lower bound until `bandIsCertain`. */
  readonly band: BandKey;
  readonly bandIsCertain: boolean;
}

/** The one place where total, count and band are derived. */
export function summarise(answers: Answers): Summary {
  const open = unansweredItems(answers);
  const total = ITEM_CODES.reduce(
    (sum, code) => sum + (scoreOf(answers[code]) ?? 0),
    0,
  );
  const highestReachable = open.reduce(
    (sum, code) => sum + MAX_SCORE[code],
    total,
  );
  return {
    total,
    answered: ITEM_CODES.length - open.length,
    complete: open.length === 0,
    hasUntestable: ITEM_CODES.some(
      code => answers[code]?.kind === 'untestable',
    ),
    band: bandOf(total),
    bandIsCertain: bandOf(total) === bandOf(highestReachable),
  };
}
