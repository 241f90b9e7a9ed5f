import { useState, type ReactElement } from 'react';
import { Button, ConfirmDialog } from '../../components';
import { t } from '../../i18n';

/** Asks before clearing the cards. */
export function RestartButton({
  onRestart,
}: {
  onRestart(): void;
}): ReactElement {
  const [isDialogVisible, setIsDialogVisible] = useState(false);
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
        onClose={() => setIsDialogVisible(false)}
        onConfirm={onRestart}
      />
    </>
  );
}
