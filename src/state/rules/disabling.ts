import { scoreOf, type Answers } from './answers';
import { LIMBS, type ItemCode } from './items';

export type FindingKey = 'hemianopia' | 'aphasia' | 'inattention' | 'weakness';

export interface Finding {
  readonly key: FindingKey;
  readonly codes: readonly ItemCode[];
}

const CANDIDATES: readonly Finding[] = [
  { key: 'hemianopia', codes: ['3'] },
  { key: 'aphasia', codes: ['9'] },
  { key: 'inattention', codes: ['11'] },
  { key: 'weakness', codes: LIMBS },
];

/** The totals at which treatment turns on whether the deficit is disabling. */
export function isLowTotal(total: number): boolean {
  return total >= 1 && total <= 5;
}

/** An empty list does not mean that the deficit is not disabling. */
export function usuallyDisabling(answers: Answers): Finding[] {
  return CANDIDATES.map(({ key, codes }) => ({
    key,
    codes: codes.filter(code => (scoreOf(answers[code]) ?? 0) >= 2),
  })).filter(({ codes }) => codes.length > 0);
}
