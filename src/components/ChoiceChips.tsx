import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow } from './Chip';

interface ChoiceChipsProps<Option extends string> {
  label: string;
  options: readonly Option[];
  value: Option | null;
  getOptionLabel(option: Option): string;
  onChange(option: NoInfer<Option>): void;
}

/** A single choice among chips that fill the row. */
export function ChoiceChips<Option extends string>({
  label,
  options,
  value,
  getOptionLabel,
  onChange,
}: ChoiceChipsProps<Option>): ReactElement {
  return (
    <ChipRow role="radiogroup" aria-label={label}>
      {options.map(option => (
        <Chip
          key={option}
          role="radio"
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
          style={styles.chip}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: 4 },
});
