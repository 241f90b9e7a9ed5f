import type { ReactElement } from 'react';
import { Button, ScrollBody } from '../../components';
import { t } from '../../i18n';
import { RestoreEffects } from './RestoreEffects';
import { StatusHeading } from './StatusHeading';
import { StepScreen } from './StepScreen';

interface ChooseFileStepProps {
  isPicking: boolean;
  onChooseFile(): void;
  onBack(): void;
}

export function ChooseFileStep({
  isPicking,
  onChooseFile,
  onBack,
}: ChooseFileStepProps): ReactElement {
  return (
    <StepScreen
      title={t('backup.restore.title')}
      onBack={onBack}
      footer={
        <Button
          label={t('backup.restore.choose')}
          isBusy={isPicking}
          onPress={onChooseFile}
        />
      }
    >
      <ScrollBody>
        <StatusHeading
          icon="book-arrow-down-outline"
          title={t('backup.restore.introductionTitle')}
          message={t('backup.restore.introduction')}
        />
        <RestoreEffects />
      </ScrollBody>
    </StepScreen>
  );
}
