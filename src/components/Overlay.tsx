import { useContext, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { colors, durations, spacing } from '../theme';
import { OverlaysAllowedContext } from './contexts';

export interface OverlayProps {
  isVisible: boolean;
  /** Called for a backdrop tap and for Android Back. */
  onClose(): void;
  /** Called after the closing animation. iOS cannot present another overlay before it. */
  onHidden?(): void;
  children: ReactNode;
}

/** The only importer of react-native-modal. */
export function Overlay({
  isVisible,
  onClose,
  onHidden,
  placement,
  children,
}: OverlayProps & { placement: 'center' | 'bottom' }): ReactElement | null {
  const areOverlaysAllowed = useContext(OverlaysAllowedContext);
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const shouldSlide = !useReducedMotion() && placement === 'bottom';
  if (!areOverlaysAllowed) {
    return null;
  }
  return (
    <Modal
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      // onModalHide precedes the native dismissal on iOS, and Android has no onDismiss.
      onModalHide={() => Platform.OS === 'android' && onHidden?.()}
      onDismiss={onHidden}
      useNativeDriver
      animationIn={shouldSlide ? 'slideInUp' : 'fadeIn'}
      animationOut={shouldSlide ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durations.normal}
      animationOutTiming={durations.fast}
      backdropTransitionOutTiming={durations.fast}
      backdropColor={colors.backdrop}
      backdropOpacity={0.6}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[
          styles.container,
          placement === 'center' && styles.centered,
          { paddingTop: insets.top + spacing.lg },
        ]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centered: { justifyContent: 'center' },
});
