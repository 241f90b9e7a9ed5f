import { useState, type ReactElement } from 'react';
import { Button, ConfirmDialog } from '../../components';
import { t } from '../../i18n';

/** Asks before clearing the cards. `onRestart` unmounts the dialog, so it runs after the closing animation. */
export function RestartButton({
  onRestart,
}: {
  onRestart(): void;
}): ReactElement {
  const [dialogState, setDialogState] = useState<
    'closed' | 'open' | 'confirmed'
  >('closed');
  return (
    <>
      <Button
        variant="text"
        label={t('tarot.restart.action')}
        onPress={() => setDialogState('open')}
      />
      <ConfirmDialog
        isVisible={dialogState === 'open'}
        title={t('tarot.restart.title')}
        message={t('tarot.restart.message')}
        confirmLabel={t('tarot.restart.confirm')}
        onClose={() => setDialogState('closed')}
        onConfirm={() => setDialogState('confirmed')}
        onHidden={() => dialogState === 'confirmed' && onRestart()}
      />
    </>
  );
}
