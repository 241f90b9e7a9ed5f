import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { spacing } from '../theme';

/** Returns `maxSize`, or the width between the screen's gutters when that is smaller. */
export function useFittedSize(maxSize: number): number {
  const { width } = useSafeAreaFrame();
  const { left, right } = useSafeAreaInsets();
  return Math.min(maxSize, width - left - right - 2 * spacing.gutter);
}
