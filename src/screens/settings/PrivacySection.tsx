import { secondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { RowGroup, Section, SwitchRow } from '../../components';
import { LOCK_TIMEOUTS_SEC } from '../../domain/settings';
import { useAppStore } from '../../hooks/useAppRuntime';
import { useRunOperation } from '../../hooks/useRunOperation';
import { t } from '../../i18n';
import { setDiagnosticsEnabled } from '../../operations/setDiagnosticsEnabled';
import { updateSettings } from '../../operations/updateSettings';
import { ChoiceSetting } from './ChoiceSetting';
import { LockSwitch } from './LockSwitch';

const TIMEOUT_CHOICES = LOCK_TIMEOUTS_SEC.map(timeoutSec => ({
  value: timeoutSec,
  label:
    timeoutSec === 0
      ? t('settings.timeout.immediately')
      : t('common.duration.minutes', { count: timeoutSec / secondsInMinute }),
}));

export function PrivacySection(): ReactElement {
  const runOperation = useRunOperation();
  const settings = useAppStore('settings', state => state);
  return (
    <Section title={t('settings.sections.privacy')}>
      <RowGroup>
        <LockSwitch />
        {settings.lockEnabled && (
          <ChoiceSetting
            icon="timer-sand"
            title={t('settings.timeout.title')}
            description={t('settings.timeout.description')}
            choices={TIMEOUT_CHOICES}
            value={settings.lockTimeoutSec}
            onChange={lockTimeoutSec =>
              runOperation(context =>
                updateSettings(context, { lockTimeoutSec }),
              )
            }
          />
        )}
        <SwitchRow
          icon="chart-box-outline"
          title={t('settings.diagnostics')}
          value={settings.diagnostics}
          onChange={isEnabled =>
            runOperation(context => setDiagnosticsEnabled(context, isEnabled))
          }
        />
      </RowGroup>
    </Section>
  );
}
