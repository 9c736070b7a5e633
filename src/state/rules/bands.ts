export type BandKey = 'normal' | 'mild' | 'moderate' | 'severe' | 'very_severe';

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
