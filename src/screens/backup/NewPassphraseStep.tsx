import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { AppText, Banner, Button, ScrollBody } from '../../components';
import {
  getPassphraseIssue,
  MIN_PASSPHRASE_LENGTH,
  normalizePassphrase,
} from '../../domain/passphrase';
import { t } from '../../i18n';
import { PassphraseField } from './PassphraseField';
import { StepScreen } from './StepScreen';

interface NewPassphraseStepProps {
  /** The confirmed passphrase of an attempt that was stopped or failed. */
  initialPassphrase: string;
  onSubmit(passphrase: string): void;
  onBack(): void;
}

const TEXT_VALUES = { minLength: MIN_PASSPHRASE_LENGTH };

export function NewPassphraseStep({
  initialPassphrase,
  onSubmit,
  onBack,
}: NewPassphraseStepProps): ReactElement {
  const [passphrase, setPassphrase] = useState(initialPassphrase);
  const [confirmation, setConfirmation] = useState(initialPassphrase);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const confirmationRef = useRef<TextInput>(null);

  const issue = getPassphraseIssue(passphrase);
  const isConfirmed =
    normalizePassphrase(confirmation) === normalizePassphrase(passphrase);
  const areErrorsVisible = invalidSubmitCount > 0;

  function submitForm(): void {
    if (issue === null && isConfirmed) {
      onSubmit(passphrase);
    } else {
      setInvalidSubmitCount(count => count + 1);
    }
  }

  return (
    <StepScreen
      title={t('backup.create.title')}
      onBack={onBack}
      footer={<Button label={t('backup.create.submit')} onPress={submitForm} />}
    >
      <ScrollBody invalidSubmitCount={invalidSubmitCount}>
        <AppText variant="italic" color="textSecondary" align="center">
          {t('backup.create.introduction')}
        </AppText>
        <Banner icon="key-outline" message={t('backup.create.warning')} />
        <PassphraseField
          label={t('backup.passphrase.label')}
          note={t('backup.passphrase.note', TEXT_VALUES)}
          placeholder={t('backup.passphrase.placeholder')}
          value={passphrase}
          onChange={setPassphrase}
          error={
            areErrorsVisible && issue
              ? t(`backup.passphrase.issues.${issue}`, TEXT_VALUES)
              : undefined
          }
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => confirmationRef.current?.focus()}
        />
        <PassphraseField
          ref={confirmationRef}
          label={t('backup.passphrase.confirmationLabel')}
          value={confirmation}
          onChange={setConfirmation}
          error={
            areErrorsVisible && !issue && !isConfirmed
              ? t('backup.passphrase.issues.mismatch')
              : undefined
          }
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </ScrollBody>
    </StepScreen>
  );
}
