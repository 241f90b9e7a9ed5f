import type { FilterTerm } from '../../../domain/browseCriteria';

export type FilterValue = string | FilterTerm;

export function getValueKey(value: FilterValue): string {
  return typeof value === 'string' ? value : value.key;
}

export function includesValue(
  values: readonly FilterValue[],
  value: FilterValue,
): boolean {
  return values.some(other => getValueKey(other) === getValueKey(value));
}

/** Removes `value` from `values` when it is present, and appends it otherwise. */
export function toggleValue<Value extends FilterValue>(
  values: Value[],
  value: Value,
): Value[] {
  return includesValue(values, value)
    ? values.filter(other => getValueKey(other) !== getValueKey(value))
    : [...values, value];
}
