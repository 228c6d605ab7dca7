import { useWindowDimensions } from 'react-native';

/** The screen is so narrow, or the system's text so large, that a line must wrap to be read. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 340 || fontScale >= 1.5;
}
