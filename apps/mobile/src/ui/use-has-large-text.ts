import { useWindowDimensions } from 'react-native';

/** In points at the default text size. Reached at 130 % text on a 320 pt phone, 160 % on 390 pt. */
const MIN_SIDE_BY_SIDE_WIDTH = 250;

/** Returns whether text is too large, for the window's width, to share a line with much else. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
