import type { ReactElement } from 'react';
import { Sheet, type FieldProps } from '../../../components';
import type { AudioNoteInput } from '../../../domain/audioNote';
import { t } from '../../../i18n';
import { Recorder } from './Recorder';
import { useRecorder, useRecorderSubtitle } from './useRecorder';

interface RecorderSheetProps {
  field: FieldProps<AudioNoteInput[]>;
  isVisible: boolean;
  onClose(): void;
}

/** Covers the form until the recording is in `field`, so that the form cannot be saved or closed without it. */
export function RecorderSheet({
  field,
  isVisible,
  onClose,
}: RecorderSheetProps): ReactElement {
  const recorder = useRecorder(field);
  const subtitle = useRecorderSubtitle(recorder);

  async function finishAndClose(): Promise<void> {
    if ((await recorder.getState().finishRecording()) !== 'failed') {
      onClose();
    }
  }

  return (
    <Sheet
      isVisible={isVisible}
      height="full"
      title={t('voice.title')}
      subtitle={subtitle}
      onClose={finishAndClose}
    >
      <Recorder recorder={recorder} onRecorded={onClose} />
    </Sheet>
  );
}
