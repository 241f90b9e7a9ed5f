import { useContext, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { shadows, sizes, spacing } from '../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import { OverlaysAllowedContext } from './contexts';
import { Icon } from './Icon';

type ToastTone = 'info' | 'error';

function renderToast(tone: ToastTone, message?: string): ReactElement {
  return (
    <Card isHighlighted role="alert" style={styles.toast}>
      <Icon
        name={tone === 'error' ? 'alert-circle-outline' : 'star-four-points'}
        size={18}
        color={tone === 'error' ? 'danger' : 'accent'}
      />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
    </Card>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find it.
const TOAST_CONFIG: ToastConfig = {
  info: ({ text1, isVisible }) => isVisible && renderToast('info', text1),
  error: ({ text1, isVisible }) => isVisible && renderToast('error', text1),
};

export function showToast(message: string, tone: ToastTone = 'info'): void {
  Toast.show({
    type: tone,
    text1: message,
    onShow: () => AccessibilityInfo.announceForAccessibility(message),
  });
}

export function ToastHost(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const areOverlaysAllowed = useContext(OverlaysAllowedContext);
  return areOverlaysAllowed ? (
    <Toast
      type="info"
      config={TOAST_CONFIG}
      topOffset={insets.top + sizes.header}
    />
  ) : null;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '90%',
    boxShadow: shadows.raised,
  },
  message: { flexShrink: 1 },
});
