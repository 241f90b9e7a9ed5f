import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, PlainInput, type FieldProps } from '../../../components';
import { LIMITS } from '../../../domain/validation';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';
import {
  ListEditor,
  type ItemInputsProps,
  type ListDefinition,
} from './ListEditor';

function StepInputs({
  item,
  number,
  autoFocus,
  onChange,
}: ItemInputsProps<string>): ReactElement {
  return (
    <>
      <AppText
        variant="bodyStrong"
        color="accent"
        aria-hidden
        style={styles.number}
      >
        {number}
      </AppText>
      <PlainInput
        label={t('spell.stepLabel', { number })}
        placeholder={t('spell.stepPlaceholder')}
        value={item}
        onChange={onChange}
        autoFocus={autoFocus}
        multiline
        style={styles.input}
      />
    </>
  );
}

const STEP_LIST: ListDefinition<string> = {
  title: t('spell.steps'),
  addLabel: t('spell.addStep'),
  limit: LIMITS.stepCount,
  emptyItem: '',
  getItemName: number => t('spell.stepLabel', { number }),
  ItemInputs: StepInputs,
};

export const StepsField = memo(function StepsField(
  field: FieldProps<string[]>,
): ReactElement {
  return <ListEditor definition={STEP_LIST} {...field} />;
});

const styles = StyleSheet.create({
  number: { minWidth: 22, marginRight: spacing.md, textAlign: 'center' },
  input: { flex: 1 },
});
