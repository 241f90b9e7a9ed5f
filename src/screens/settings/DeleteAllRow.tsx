import { useContext, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ButtonRow,
  Dialog,
  ListRow,
  TextField,
} from '../../components';
import { useOperationContext } from '../../hooks/useAppRuntime';
import { RestartRuntimeContext } from '../../hooks/useStartup';
import { t } from '../../i18n';
import { deleteAllData } from '../../operations/deleteAllData';
import { recordFailure } from '../../operations/OperationContext';
import { spacing } from '../../theme';

type Stage = 'closed' | 'confirming' | 'deleting' | 'failed';

const CONFIRMATION_WORD = t('settings.deleteAll.word');

export function DeleteAllRow(): ReactElement {
  const context = useOperationContext();
  const restartRuntime = useContext(RestartRuntimeContext);
  const [stage, setStage] = useState<Stage>('closed');
  const [typedText, setTypedText] = useState('');
  const fieldLabel = t('settings.deleteAll.label', { word: CONFIRMATION_WORD });

  function closeDialog(): void {
    if (stage !== 'deleting') {
      setStage('closed');
      setTypedText('');
    }
  }

  async function confirmDeletion(): Promise<void> {
    setStage('deleting');
    try {
      await deleteAllData(context);
      restartRuntime();
    } catch {
      recordFailure(context, 'write');
      setStage('failed');
    }
  }

  return (
    <>
      <ListRow
        icon="trash-can-outline"
        color="danger"
        title={t('settings.deleteAll.row')}
        onPress={() => setStage('confirming')}
      />
      <Dialog
        isVisible={stage !== 'closed'}
        title={t('settings.deleteAll.title')}
        message={t('settings.deleteAll.message')}
        onClose={closeDialog}
      >
        <View style={styles.field}>
          <AppText variant="labelStrong" align="center">
            {fieldLabel}
          </AppText>
          <TextField
            isLabelHidden
            label={fieldLabel}
            value={typedText}
            onChange={setTypedText}
            error={stage === 'failed' ? t('common.actionFailed') : undefined}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            style={styles.input}
          />
        </View>
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            disabled={stage === 'deleting'}
            onPress={closeDialog}
          />
          <Button
            variant="danger"
            label={t('common.delete')}
            disabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
            isBusy={stage === 'deleting'}
            onPress={confirmDeletion}
          />
        </ButtonRow>
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginBottom: spacing.sm },
  input: { textAlign: 'center', letterSpacing: 2 },
});
