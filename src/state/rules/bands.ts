export const BAND_KEYS = [
  'normal',
  'mild',
  'moderate',
  'severe',
  'very_severe',
] as const;

export type BandKey = (typeof BAND_KEYS)[number];

export function bandOf(total: number): BandKey {
  if (total >= 25) {
    return 'very_severe';
  }
  if (total >= 10) {
    return 'severe';
  }
  if (total >= 5) {
    return 'moderate';
  }
  return total >= 1 ? 'mild' : 'normal';
}
