import type { ReactElement } from 'react';
import { Button, Dialog } from '../../components';
import { useAppRuntime } from '../../hooks/useAppRuntime';
import { t } from '../../i18n';

export function PasscodeRemovedDialog(): ReactElement {
  const { stores } = useAppRuntime();

  function dismissNotice(): void {
    stores.lock.setState({ wasPasscodeRemoved: false });
  }

  return (
    <Dialog
      isVisible
      title={t('lock.passcodeRemoved.title')}
      message={t('lock.passcodeRemoved.message')}
      onClose={dismissNotice}
    >
      <Button
        variant="secondary"
        label={t('lock.dismiss')}
        onPress={dismissNotice}
      />
    </Dialog>
  );
}
