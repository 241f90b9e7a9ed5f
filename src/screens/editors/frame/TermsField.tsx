import { memo, useCallback, useState, type ReactElement } from 'react';
import {
  Chip,
  ChipRow,
  Section,
  TextField,
  type FieldProps,
} from '../../../components';
import type { Database } from '../../../database/Database';
import { listFrequentTerms } from '../../../database/termRepository';
import {
  getTermKey,
  mergeLabels,
  type TermKind,
} from '../../../domain/entry/terms';
import { foldText } from '../../../domain/searchText';
import { useQuery } from '../../../hooks/useQuery';
import { t } from '../../../i18n';

const CANDIDATE_COUNT = 500;
const SUGGESTION_COUNT = 6;
const LABEL_SEPARATOR = /[,，、\n]/;

interface TermsFieldProps extends FieldProps<string[]> {
  kind: TermKind;
  label: string;
  inputLabel: string;
  /** Offered after the user's own terms. Pass a constant, so that the field stays memoized. */
  defaultSuggestions?: readonly string[];
}

/** Chips that are typed freely or chosen from earlier entries. A comma or Return completes one. */
export const TermsField = memo(function TermsField({
  kind,
  label,
  inputLabel,
  defaultSuggestions = [],
  value,
  onChange,
  error,
  itemErrors,
}: TermsFieldProps): ReactElement {
  // The unfinished text is also the last item of `value`, so a save or a draft includes it.
  const [typedText, setTypedText] = useState('');
  const labels = typedText === '' ? value : value.slice(0, -1);
  const { data: frequentTerms = [] } = useQuery(
    useCallback(
      (database: Database) =>
        listFrequentTerms(database, kind, CANDIDATE_COUNT),
      [kind],
    ),
  );

  function updateValue(nextLabels: string[], nextText: string): void {
    setTypedText(nextText);
    onChange([
      ...mergeLabels(kind, nextLabels),
      ...(nextText === '' ? [] : [nextText]),
    ]);
  }

  function handleTextChange(text: string): void {
    const parts = text.split(LABEL_SEPARATOR);
    updateValue(
      [...labels, ...parts.slice(0, -1)],
      parts[parts.length - 1].trimStart(),
    );
  }

  const selectedKeys = labels.map(selected => getTermKey(kind, selected));
  const foldedText = foldText(typedText.trim());
  const suggestions = mergeLabels(kind, [
    ...frequentTerms.map(term => term.label),
    ...defaultSuggestions,
  ])
    .filter(
      suggestion =>
        !selectedKeys.includes(getTermKey(kind, suggestion)) &&
        foldText(suggestion).includes(foldedText),
    )
    .slice(0, SUGGESTION_COUNT);

  return (
    <Section title={label}>
      {labels.length > 0 && (
        <ChipRow>
          {labels.map((name, index) => (
            <Chip
              key={index}
              role="button"
              label={name}
              aria-label={t('common.removeItem', { name })}
              trailingIcon="close"
              isSelected
              onPress={() =>
                updateValue(
                  labels.filter(other => other !== name),
                  typedText,
                )
              }
            />
          ))}
        </ChipRow>
      )}
      <TextField
        label={inputLabel}
        isLabelHidden
        placeholder={inputLabel}
        value={typedText}
        error={error ?? Object.values(itemErrors ?? {})[0]}
        onChange={handleTextChange}
        onSubmitEditing={() => updateValue(value, '')}
        submitBehavior="submit"
        enterKeyHint="done"
        autoCapitalize="none"
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(name => (
            <Chip
              key={name}
              role="button"
              label={name}
              aria-label={t('common.addItem', { name })}
              trailingIcon="plus"
              onPress={() => updateValue([...labels, name], '')}
            />
          ))}
        </ChipRow>
      )}
    </Section>
  );
});
