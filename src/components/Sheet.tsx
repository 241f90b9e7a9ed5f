import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../theme';
import { Header } from './Header';
import { Overlay, type OverlayProps } from './Overlay';

interface SheetProps extends OverlayProps {
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** `content` fits and scrolls its children. `full` fills the screen, and the children do their own scrolling. */
  height?: 'content' | 'full';
}

export function Sheet({
  title,
  subtitle,
  footer,
  height = 'content',
  children,
  ...overlayProps
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay placement="bottom" {...overlayProps}>
      <View
        style={[
          styles.sheet,
          height === 'full' && styles.full,
          { paddingBottom: insets.bottom + spacing.sm },
        ]}
      >
        <Header
          title={title}
          subtitle={subtitle}
          onClose={overlayProps.onClose}
        />
        {height === 'full' ? (
          <View style={[styles.body, styles.full]}>{children}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
        )}
        {footer ? <View style={styles.body}>{footer}</View> : null}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    paddingTop: spacing.xs,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.borderStrong,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.backgroundMiddle,
  },
  full: { flex: 1 },
  body: {
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
