import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import {
  AppText,
  Button,
  ButtonRow,
  IconButton,
  type IconName,
} from '../../../components';
import { t } from '../../../i18n';
import { colors, radii, sizes, spacing } from '../../../theme';
import type { RecorderProps } from './useRecorder';

interface ControlProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}

function MainControl(props: ControlProps): ReactElement {
  return (
    <View style={styles.ring}>
      <IconButton
        {...props}
        color="onAccent"
        iconSize={34}
        style={styles.main}
      />
    </View>
  );
}

function SideControl(props: ControlProps): ReactElement {
  return <IconButton {...props} isOutlined style={styles.side} />;
}

/** Inline, because the recorder can be in a sheet and iOS presents one modal at a time. */
function DiscardConfirmation({
  onConfirm,
  onCancel,
}: {
  onConfirm(): void;
  onCancel(): void;
}): ReactElement {
  return (
    <View style={styles.confirmation}>
      <AppText variant="label" align="center" role="alert">
        {t('voice.recorder.discardQuestion')}
      </AppText>
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('voice.recorder.cancelDiscard')}
          onPress={onCancel}
        />
        <Button
          variant="danger"
          label={t('voice.recorder.confirmDiscard')}
          onPress={onConfirm}
        />
      </ButtonRow>
    </View>
  );
}

interface RecorderControlsProps extends RecorderProps {
  onStart(): void;
  onFinish(): void;
}

export function RecorderControls({
  recorder,
  onStart,
  onFinish,
}: RecorderControlsProps): ReactElement {
  const status = useStore(recorder, state => state.status);
  const isAtLimit = useStore(
    recorder,
    state => state.notice === 'limitReached',
  );
  const { pauseRecording, discardRecording } = recorder.getState();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function askToDiscard(): void {
    pauseRecording();
    setIsConfirmingDiscard(true);
  }

  async function confirmDiscard(): Promise<void> {
    await discardRecording();
    setIsConfirmingDiscard(false);
  }

  if (isConfirmingDiscard) {
    return (
      <DiscardConfirmation
        onConfirm={confirmDiscard}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }
  if (status === 'idle') {
    return (
      <View style={styles.controls}>
        <MainControl
          icon="microphone"
          label={t('voice.recorder.record')}
          onPress={onStart}
        />
      </View>
    );
  }

  const isPaused = status === 'paused';
  return (
    <View style={styles.controls}>
      <SideControl
        icon="trash-can-outline"
        label={t('voice.recorder.discard')}
        onPress={askToDiscard}
      />
      <MainControl
        icon={isPaused ? 'check' : 'stop'}
        label={t(isPaused ? 'voice.recorder.finish' : 'voice.recorder.stop')}
        onPress={onFinish}
      />
      <SideControl
        icon={isPaused ? 'microphone' : 'pause'}
        label={t(isPaused ? 'voice.recorder.resume' : 'voice.recorder.pause')}
        disabled={isAtLimit}
        onPress={isPaused ? onStart : pauseRecording}
      />
    </View>
  );
}

const MAIN_CONTROL_SIZE = 80;
const CONTROLS_MIN_HEIGHT = '24%';

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    minHeight: CONTROLS_MIN_HEIGHT,
    paddingVertical: spacing.sm,
  },
  ring: {
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  main: {
    width: MAIN_CONTROL_SIZE,
    height: MAIN_CONTROL_SIZE,
    backgroundColor: colors.accent,
  },
  side: { width: sizes.floatingButton, height: sizes.floatingButton },
  confirmation: {
    justifyContent: 'center',
    gap: spacing.md,
    minHeight: CONTROLS_MIN_HEIGHT,
    paddingVertical: spacing.sm,
  },
});
