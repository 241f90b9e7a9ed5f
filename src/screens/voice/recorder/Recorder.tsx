import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { EmptyState } from '../../../components';
import { useAppStore } from '../../../hooks/useAppRuntime';
import { useRunOperation } from '../../../hooks/useRunOperation';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import { useOnHidden } from '../useOnHidden';
import { LevelMeter } from './LevelMeter';
import { LiveTranscript } from './LiveTranscript';
import { NoticeBanner } from './NoticeBanner';
import { RecorderControls } from './RecorderControls';
import { RecorderTimer } from './RecorderTimer';
import { useMicrophonePermission } from './useMicrophonePermission';
import type { RecorderProps } from './useRecorder';

function PermissionExplanation(): ReactElement {
  const runOperation = useRunOperation();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        title={t('voice.permission.title')}
        message={t('voice.permission.message')}
        action={{
          label: t('voice.permission.openSettings'),
          onPress: () =>
            runOperation(({ services }) =>
              services.voice.microphone.openSettings(),
            ),
        }}
      />
    </ScrollView>
  );
}

/** Fills a screen or a sheet. The microphone is open only while this is visible. */
export function Recorder({
  recorder,
  onRecorded,
}: RecorderProps & { onRecorded(): void }): ReactElement {
  const { isDenied, requestAccess } = useMicrophonePermission();
  const pausePlayback = useAppStore('playback', state => state.pausePlayback);
  const notice = useStore(recorder, state => state.notice);
  const { startRecording, pauseRecording, finishRecording } =
    recorder.getState();
  const isVisible = useOnHidden(() => pauseRecording('interrupted'));

  async function startWithPermission(): Promise<void> {
    if ((await requestAccess()) && isVisible()) {
      pausePlayback();
      startRecording();
    }
  }

  async function finishAndLeave(): Promise<void> {
    if ((await finishRecording()) === 'recorded') {
      onRecorded();
    }
  }

  if (isDenied) {
    return <PermissionExplanation />;
  }
  return (
    <>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        <View style={styles.status}>
          <RecorderTimer recorder={recorder} />
          {notice ? (
            <NoticeBanner recorder={recorder} notice={notice} />
          ) : (
            <LevelMeter recorder={recorder} />
          )}
        </View>
        <LiveTranscript recorder={recorder} />
      </ScrollView>
      <RecorderControls
        recorder={recorder}
        onStart={startWithPermission}
        onFinish={finishAndLeave}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md },
  status: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
});
