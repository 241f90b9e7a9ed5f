import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, ScrollBody } from '../../components';
import { getPassphraseIssue } from '../../domain/passphrase';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { t } from '../../i18n';
import type { PickedBackup } from '../../operations/backup/pickBackup';
import { PassphraseField } from './PassphraseField';
import { RestoreEffects } from './RestoreEffects';
import { StepScreen } from './StepScreen';
import { ArchiveCard } from './SummaryRows';

interface EnterPassphraseStepProps {
  backup: PickedBackup;
  /** The passphrase of the previous attempt. */
  initialPassphrase: string;
  initialError?: string;
  onSubmit(passphrase: string): void;
  onChooseFile(): void;
  onBack(): void;
}

export function EnterPassphraseStep({
  backup,
  initialPassphrase,
  initialError,
  onSubmit,
  onChooseFile,
  onBack,
}: EnterPassphraseStepProps): ReactElement {
  const [passphrase, setPassphrase] = useState(initialPassphrase);
  const [error, setError] = useState(initialError);
  useAnnouncement(error);

  function submitForm(): void {
    if (getPassphraseIssue(passphrase) === 'required') {
      setError(t('backup.passphrase.issues.required'));
    } else {
      onSubmit(passphrase);
    }
  }

  return (
    <StepScreen
      title={t('backup.restore.title')}
      onBack={onBack}
      footer={
        <Button label={t('backup.restore.submit')} onPress={submitForm} />
      }
    >
      <ScrollBody>
        <View>
          <ArchiveCard
            fileName={backup.displayName}
            size={backup.archiveSize}
          />
          <Button
            variant="text"
            label={t('backup.restore.chooseAnother')}
            onPress={onChooseFile}
          />
        </View>
        <PassphraseField
          label={t('backup.passphrase.label')}
          value={passphrase}
          onChange={text => {
            setPassphrase(text);
            setError(undefined);
          }}
          error={error}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <RestoreEffects />
      </ScrollBody>
    </StepScreen>
  );
}
