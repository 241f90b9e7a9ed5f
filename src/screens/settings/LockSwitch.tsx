import { useState, type ReactElement } from 'react';
import { Button, Dialog, showToast, SwitchRow } from '../../components';
import { useAppRuntime, useAppStore } from '../../hooks/useAppRuntime';
import { useRunOperation } from '../../hooks/useRunOperation';
import { t } from '../../i18n';

export function LockSwitch(): ReactElement {
  const { stores } = useAppRuntime();
  const runOperation = useRunOperation();
  const isEnabled = useAppStore('settings', settings => settings.lockEnabled);
  const [isHelpVisible, setIsHelpVisible] = useState(false);

  async function toggleLock(): Promise<void> {
    const { enableLock, disableLock } = stores.lock.getState();
    const result = isEnabled
      ? await disableLock(t('lock.prompt.disable'))
      : await enableLock(t('lock.prompt.enable'));
    if (result === 'unavailable') {
      setIsHelpVisible(true);
    } else if (result === 'failed' || result === 'lockedOut') {
      showToast(t(`lock.unchanged.${result}`), 'error');
    }
  }

  return (
    <>
      <SwitchRow
        icon="fingerprint"
        title={t('settings.lock')}
        value={isEnabled}
        onChange={() => runOperation(toggleLock)}
      />
      <Dialog
        isVisible={isHelpVisible}
        title={t('lock.unavailable.title')}
        message={t('lock.unavailable.message')}
        onClose={() => setIsHelpVisible(false)}
      >
        <Button
          variant="secondary"
          label={t('lock.dismiss')}
          onPress={() => setIsHelpVisible(false)}
        />
      </Dialog>
    </>
  );
}
