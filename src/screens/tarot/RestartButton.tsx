import { useState, type ReactElement } from 'react';
import { Button, ConfirmDialog } from '../../components';
import { useActionAfterHide } from '../../components/useActionAfterHide';
import { t } from '../../i18n';

/** Asks before clearing the cards. `onRestart` unmounts the dialog, so it runs after the closing animation. */
export function RestartButton({
  onRestart,
}: {
  onRestart(): void;
}): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const closeDialog = (): void => setIsDialogVisible(false);
  const { closeThenRun, onHidden } = useActionAfterHide(closeDialog);
  return (
    <>
      <Button
        variant="text"
        label={t('tarot.restart.action')}
        onPress={() => setIsDialogVisible(true)}
      />
      <ConfirmDialog
        isVisible={isDialogVisible}
        title={t('tarot.restart.title')}
        message={t('tarot.restart.message')}
        confirmLabel={t('tarot.restart.confirm')}
        onClose={closeDialog}
        onConfirm={() => closeThenRun(onRestart)}
        onHidden={onHidden}
      />
    </>
  );
}
