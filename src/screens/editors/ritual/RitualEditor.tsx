import type { ReactElement } from 'react';
import { TextField } from '../../../components';
import { t } from '../../../i18n';
import { EditorFrame } from '../frame/EditorFrame';
import { useEntryForm, type EditorProps } from '../frame/useEntryForm';
import { ChecklistField } from './ChecklistField';
import { SabbatWheel } from './SabbatWheel';

export function RitualEditor({ source }: EditorProps<'ritual'>): ReactElement {
  const form = useEntryForm(source);
  return (
    <EditorFrame
      form={form}
      leading={
        <>
          <SabbatWheel {...form.bindDetail('sabbat')} />
          <ChecklistField {...form.bindDetail('steps')} />
        </>
      }
    >
      <TextField
        label={t('entry.notes')}
        placeholder={t('ritual.notesPlaceholder')}
        minLineCount={3}
        {...form.bindField('body')}
      />
    </EditorFrame>
  );
}
