import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Screen } from '../../../components';
import type { AudioNoteInput } from '../../../domain/audioNote';
import type { DraftForm } from '../../../hooks/form/useDraftForm';
import { t } from '../../../i18n';
import { isCapturing } from '../../../store/recorderStore';
import { spacing } from '../../../theme';
import { CloseFormDialog } from '../../shared/CloseFormDialog';
import { useStackNavigation } from '../../shared/useStackNavigation';
import { Recorder } from './Recorder';
import { useRecorder, useRecorderSubtitle } from './useRecorder';

export interface AudioFormValues {
  audioNotes: AudioNoteInput[];
}

function FullScreenRecorder<Values extends AudioFormValues>({
  form,
  onRecorded,
}: {
  form: DraftForm<Values>;
  onRecorded(): void;
}): ReactElement {
  const navigation = useStackNavigation();
  const recorder = useRecorder(form.bindField('audioNotes'));
  const subtitle = useRecorderSubtitle(recorder);
  const hasOpenSegment = useStore(recorder, isCapturing);
  const { pauseRecording } = recorder.getState();
  return (
    <Screen
      title={t('voice.title')}
      subtitle={
        form.draftStatus === 'failed' ? t('editor.draft.failed') : subtitle
      }
      onClose={navigation.goBack}
    >
      <View style={styles.body}>
        <Recorder recorder={recorder} onRecorded={onRecorded} />
      </View>
      <CloseFormDialog
        form={form}
        continueLabel={t('voice.recorder.continue')}
        flushInput={hasOpenSegment ? pauseRecording : undefined}
      />
    </Screen>
  );
}

/** Shows the recorder first when `form` opens without a recording, and `children` afterwards. */
export function RecorderGate<Values extends AudioFormValues>({
  form,
  children,
}: {
  form: DraftForm<Values>;
  children: ReactNode;
}): ReactNode {
  const [hasRecorded, setHasRecorded] = useState(
    form.values.audioNotes.length > 0,
  );
  return hasRecorded ? (
    children
  ) : (
    <FullScreenRecorder form={form} onRecorded={() => setHasRecorded(true)} />
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingHorizontal: spacing.gutter },
});
