import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow, Section, type FieldProps } from '../../../components';
import {
  SPELL_CATEGORIES,
  type SpellCategory,
} from '../../../domain/entry/spell';
import { t } from '../../../i18n';
import { spacing } from '../../../theme';

export const CategoriesField = memo(function CategoriesField({
  value,
  onChange,
}: FieldProps<SpellCategory[]>): ReactElement {
  return (
    <Section title={t('spell.categories')}>
      <ChipRow>
        {SPELL_CATEGORIES.map(category => {
          const isSelected = value.includes(category);
          return (
            <Chip
              key={category}
              label={t(`spell.category.${category}`)}
              isSelected={isSelected}
              onPress={() =>
                onChange(
                  isSelected
                    ? value.filter(other => other !== category)
                    : [...value, category],
                )
              }
              style={styles.chip}
            />
          );
        })}
      </ChipRow>
    </Section>
  );
});

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
