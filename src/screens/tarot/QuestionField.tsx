import type { ReactElement } from 'react';
import { TextField, type FieldProps } from '../../components';
import { t } from '../../i18n';

export function QuestionField(fieldProps: FieldProps<string>): ReactElement {
  return (
    <TextField
      label={t('tarot.question')}
      note={t('common.optional')}
      placeholder={t('tarot.questionPlaceholder')}
      minLineCount={1}
      {...fieldProps}
    />
  );
}
