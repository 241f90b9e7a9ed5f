import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ButtonRow,
  Icon,
  ListRow,
  MoonDisc,
  RowGroup,
  ScrollBody,
} from '../../components';
import { t } from '../../i18n';
import { TASK_STAGES } from '../../operations/backup/backupTask';
import { colors, spacing } from '../../theme';
import { useIllustrationSize } from './StatusHeading';
import { StepScreen } from './StepScreen';
import type { AbortableTask } from './useAbortableTask';

const FULL_MOON_ELONGATION = 180;

/** `stageOffset` is negative for a completed stage, 0 for the running one and positive for a later one. */
function StageMarker({ stageOffset }: { stageOffset: number }): ReactElement {
  if (stageOffset === 0) {
    return (
      <ActivityIndicator
        aria-hidden
        color={colors.accent}
        style={styles.spinner}
      />
    );
  }
  return stageOffset < 0 ? (
    <Icon name="check-circle" />
  ) : (
    <Icon name="circle-outline" color="placeholder" />
  );
}

/** Shows a running task as a waxing moon. */
export function ProgressStep({
  taskName,
  percent,
  isAborting,
  abortTask,
}: AbortableTask & { percent: number }): ReactElement {
  const moonSize = useIllustrationSize();
  // The confirmation is inline: iOS cannot present the Save dialog while a modal closes.
  const [isConfirmingAbort, setIsConfirmingAbort] = useState(false);
  const title = t(`backup.progress.${taskName}`);
  const stages = TASK_STAGES[taskName];
  const stageIndex = Math.floor((percent * stages.length) / 100);

  const footer =
    isConfirmingAbort && !isAborting ? (
      <>
        <AppText variant="label" align="center" role="alert">
          {t('backup.progress.stopQuestion')}
        </AppText>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('backup.progress.continue')}
            onPress={() => setIsConfirmingAbort(false)}
          />
          <Button
            variant="danger"
            label={t('backup.progress.stop')}
            onPress={abortTask}
          />
        </ButtonRow>
      </>
    ) : (
      <Button
        variant="secondary"
        label={t('backup.progress.stop')}
        isBusy={isAborting}
        onPress={() => setIsConfirmingAbort(true)}
      />
    );

  return (
    <StepScreen
      title={title}
      onBack={() => setIsConfirmingAbort(true)}
      footer={footer}
    >
      <ScrollBody>
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.progress}
        >
          <MoonDisc
            elongation={(FULL_MOON_ELONGATION * percent) / 100}
            size={moonSize}
          />
          <AppText variant="display" style={styles.percent}>
            {t('backup.progress.percent', { percent })}
          </AppText>
          <AppText variant="italic" color="textSecondary" align="center">
            {t('backup.progress.keepOpen')}
          </AppText>
        </View>
        <RowGroup>
          {stages.map((stage, index) => (
            <ListRow
              key={stage}
              title={t(`backup.progress.stages.${stage}`)}
              color={index === stageIndex ? 'text' : 'textSecondary'}
              leading={<StageMarker stageOffset={index - stageIndex} />}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  progress: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.xl,
  },
  percent: { marginTop: spacing.lg },
  spinner: { width: 22 },
});
