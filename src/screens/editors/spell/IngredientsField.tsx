import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { PlainInput, type FieldProps } from '../../../components';
import type { Ingredient } from '../../../domain/entry/spell';
import { LIMITS } from '../../../domain/validation';
import { t } from '../../../i18n';
import { colors, spacing } from '../../../theme';
import {
  ListEditor,
  type ItemInputsProps,
  type ListDefinition,
} from './ListEditor';

function IngredientInputs({
  item,
  number,
  autoFocus,
  onChange,
}: ItemInputsProps<Ingredient>): ReactElement {
  const quantityRef = useRef<TextInput>(null);
  return (
    <>
      <PlainInput
        label={t('spell.ingredientLabel', { number })}
        placeholder={t('spell.ingredientPlaceholder')}
        value={item.name}
        onChange={name => onChange({ ...item, name })}
        autoFocus={autoFocus}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => quantityRef.current?.focus()}
        style={styles.name}
      />
      <PlainInput
        ref={quantityRef}
        label={t('spell.quantityLabel', { number })}
        placeholder={t('spell.quantityPlaceholder')}
        value={item.qty}
        onChange={qty => onChange({ ...item, qty })}
        autoCapitalize="none"
        style={styles.quantity}
      />
    </>
  );
}

const INGREDIENT_LIST: ListDefinition<Ingredient> = {
  title: t('spell.ingredients'),
  addLabel: t('spell.addIngredient'),
  limit: LIMITS.ingredientCount,
  emptyItem: { name: '', qty: '' },
  getItemName: number => t('spell.ingredientLabel', { number }),
  ItemInputs: IngredientInputs,
};

export const IngredientsField = memo(function IngredientsField(
  field: FieldProps<Ingredient[]>,
): ReactElement {
  return <ListEditor definition={INGREDIENT_LIST} {...field} />;
});

const styles = StyleSheet.create({
  name: { flex: 3 },
  quantity: {
    flex: 2,
    marginLeft: spacing.sm,
    color: colors.textSecondary,
    textAlign: 'right',
  },
});
