import type { ReactElement } from 'react';
import { BackupControls } from './BackupControls';
import { BillingControls } from './BillingControls';
import { ClockControls } from './ClockControls';
import { usePolling, type ControlsProps } from './controls';
import { JournalControls } from './JournalControls';
import { LockControls } from './LockControls';
import { NotificationControls } from './NotificationControls';
import { PhoneControls } from './PhoneControls';
import { ShareControls } from './ShareControls';
import { VoiceControls } from './VoiceControls';

export function Panel({
  services,
  onRestart,
}: ControlsProps & { onRestart(): void }): ReactElement {
  const forceRender = usePolling();
  return (
    <div onChange={forceRender}>
      <ClockControls services={services} />
      <NotificationControls services={services} />
      <PhoneControls services={services} onRestart={onRestart} />
      <JournalControls services={services} onRestart={onRestart} />
      <LockControls services={services} />
      <VoiceControls services={services} />
      <BillingControls services={services} />
      <BackupControls services={services} />
      <ShareControls services={services} />
    </div>
  );
}
