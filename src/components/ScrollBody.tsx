import {
  createContext,
  useCallback,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useAnimatedRef, type AnimatedRef } from 'react-native-reanimated';
import { sizes, spacing } from '../theme';

export const ScrollToErrorContext = createContext<
  (errorView: View | null, message: string) => void
>(() => {});

/** Lets a dragged row scroll the page. */
export const ScrollRefContext = createContext<
  AnimatedRef<KeyboardAwareScrollViewRef> | undefined
>(undefined);

// Leaves the field above an error message visible.
const ERROR_TOP_MARGIN = 200;
// Keeps the caret above the footer, which sits on the keyboard.
const KEYBOARD_BOTTOM_OFFSET = sizes.button + spacing.xxxl;

interface ScrollBodyProps {
  /** Each increase scrolls to the first FieldError and announces it. */
  invalidSubmitCount?: number;
  scrollEnabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scrolling content of a Screen. It keeps the focused field above the keyboard. */
export function ScrollBody({
  invalidSubmitCount = 0,
  scrollEnabled,
  style,
  children,
}: ScrollBodyProps): ReactElement {
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const contentRef = useRef<View>(null);
  const handledCountRef = useRef(invalidSubmitCount);

  const scrollToError = useCallback(
    (errorView: View | null, message: string) => {
      if (
        handledCountRef.current === invalidSubmitCount ||
        !contentRef.current
      ) {
        return;
      }
      handledCountRef.current = invalidSubmitCount;
      AccessibilityInfo.announceForAccessibility(message);
      errorView?.measureLayout(contentRef.current, (_x, y) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, y - ERROR_TOP_MARGIN) }),
      );
    },
    [invalidSubmitCount, scrollRef],
  );

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      scrollEnabled={scrollEnabled}
      contentContainerStyle={styles.container}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, style]}
      >
        <ScrollToErrorContext value={scrollToError}>
          <ScrollRefContext value={scrollRef}>{children}</ScrollRefContext>
        </ScrollToErrorContext>
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
  },
});
