import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { t } from '../i18n';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button, ButtonRow } from './Button';
import { Card } from './Card';
import { Overlay, type OverlayProps } from './Overlay';
import { useActionAfterHide } from './useActionAfterHide';

interface DialogProps extends OverlayProps {
  title: string;
  message: string;
}

export function Dialog({
  title,
  message,
  children,
  ...overlayProps
}: DialogProps): ReactElement {
  return (
    <Overlay placement="center" {...overlayProps}>
      <Card isHighlighted style={styles.card}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText variant="title" align="center" role="heading">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center" style={styles.message}>
            {message}
          </AppText>
          {children}
        </ScrollView>
      </Card>
    </Overlay>
  );
}

interface ConfirmDialogProps extends Omit<
  DialogProps,
  'children' | 'onHidden'
> {
  confirmLabel: string;
  onConfirm(): void;
}

/** Confirms a destructive action. `onConfirm` runs after the dialog has closed, so it may navigate. */
export function ConfirmDialog({
  confirmLabel,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { closeThenRun, onHidden } = useActionAfterHide(dialogProps.onClose);
  return (
    <Dialog {...dialogProps} onHidden={onHidden}>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('common.cancel')}
          onPress={dialogProps.onClose}
        />
        <Button
          variant="danger"
          label={confirmLabel}
          onPress={() => closeThenRun(onConfirm)}
        />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.xxl,
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
  content: { gap: spacing.sm, padding: spacing.gutter },
  message: { marginBottom: spacing.md },
});
