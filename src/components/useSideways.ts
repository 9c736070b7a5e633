import { useWindowDimensions } from 'react-native';

/** A phone on its side, with no height to spare for bars. */
export function useSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return width >= 560 && height < 480;
}
