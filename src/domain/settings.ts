export const HEMISPHERES = ['northern', 'southern'] as const;
export type Hemisphere = (typeof HEMISPHERES)[number];

export const LOCK_TIMEOUTS_SEC = [0, 60, 300];

export interface Settings {
  lockEnabled: boolean;
  lockTimeoutSec: number;
  discreetText: boolean;
  premium: boolean;
  diagnostics: boolean;
  hemisphere: Hemisphere;
  /** Android reports "denied" before the first request, so the app records that request itself. */
  hasRequestedNotifications: boolean;
  lastBackupAt: string | null;
  /** Records deleted since the database was last compacted. */
  uncompactedDeletionCount: number;
}

export const DEFAULT_SETTINGS: Settings = {
  lockEnabled: false,
  lockTimeoutSec: 0,
  discreetText: true,
  premium: false,
  diagnostics: true,
  hemisphere: 'northern',
  hasRequestedNotifications: false,
  lastBackupAt: null,
  uncompactedDeletionCount: 0,
};
