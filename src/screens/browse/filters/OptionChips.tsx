import type { ReactElement } from 'react';
import { Chip, ChipRow } from '../../../components';
import {
  getValueKey,
  includesValue,
  toggleValue,
  type FilterValue,
} from './filterOptions';

interface OptionChipsProps<Value extends FilterValue> {
  options: readonly Value[];
  values: Value[];
  getLabel(option: Value): string;
  renderIcon?(option: Value): ReactElement;
  onChange(values: Value[]): void;
}

/** A choice of any number of `options`. */
export function OptionChips<Value extends FilterValue>({
  options,
  values,
  getLabel,
  renderIcon,
  onChange,
}: OptionChipsProps<Value>): ReactElement {
  return (
    <ChipRow>
      {options.map(option => (
        <Chip
          key={getValueKey(option)}
          label={getLabel(option)}
          leading={renderIcon?.(option)}
          isSelected={includesValue(values, option)}
          onPress={() => onChange(toggleValue(values, option))}
        />
      ))}
    </ChipRow>
  );
}
