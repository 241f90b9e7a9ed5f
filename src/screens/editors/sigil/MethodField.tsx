import { memo, type ReactElement } from 'react';
import {
  Chip,
  ChipRow,
  Section,
  TextField,
  type FieldProps,
} from '../../../components';
import { t } from '../../../i18n';

const COMMON_METHODS = t('sigil.commonMethods', { returnObjects: true });

/** Free text, with suggestions while it is empty. */
export const MethodField = memo(function MethodField(
  field: FieldProps<string>,
): ReactElement {
  return (
    <Section title={t('sigil.method')}>
      <TextField
        label={t('sigil.method')}
        isLabelHidden
        placeholder={t('sigil.methodPlaceholder')}
        {...field}
      />
      {field.value === '' && (
        <ChipRow>
          {COMMON_METHODS.map(method => (
            <Chip
              key={method}
              role="button"
              label={method}
              onPress={() => field.onChange(method)}
            />
          ))}
        </ChipRow>
      )}
    </Section>
  );
});
