import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner, type IconName } from '../../../components';
import { t } from '../../../i18n';
import type { RecorderNotice } from '../../../store/recorderStore';
import { formatAudioTime } from '../formatAudioTime';
import type { RecorderProps } from './useRecorder';

const NOTICE_STYLES: Record<
  RecorderNotice,
  { icon: IconName; tone: 'info' | 'error' }
> = {
  interrupted: { icon: 'pause-circle-outline', tone: 'info' },
  limitReached: { icon: 'timer-sand-complete', tone: 'info' },
  storageFull: { icon: 'alert-circle-outline', tone: 'error' },
  failed: { icon: 'microphone-off', tone: 'error' },
};

export function NoticeBanner({
  recorder,
  notice,
}: RecorderProps & { notice: RecorderNotice }): ReactElement {
  const elapsedSec = useStore(recorder, state => state.elapsedSec);
  const noticeText = t(`voice.recorder.notice.${notice}`);
  const message =
    elapsedSec > 0
      ? t('voice.recorder.noticeWithAudio', {
          notice: noticeText,
          time: formatAudioTime(elapsedSec),
        })
      : noticeText;
  return <Banner message={message} {...NOTICE_STYLES[notice]} />;
}
