import type { ReactElement } from 'react';
import { TextField } from '../../../components';
import { t } from '../../../i18n';
import { EditorFrame } from '../frame/EditorFrame';
import { useEntryForm, type EditorProps } from '../frame/useEntryForm';
import { ActivationField } from './ActivationField';
import { DrawingField } from './DrawingField';
import { MethodField } from './MethodField';

export function SigilEditor({ source }: EditorProps<'sigil'>): ReactElement {
  const form = useEntryForm(source);
  return (
    <EditorFrame
      form={form}
      leading={
        <>
          <DrawingField {...form.bindDetail('strokes')} />
          <TextField
            label={t('sigil.intent')}
            placeholder={t('sigil.intentPlaceholder')}
            minLineCount={1}
            {...form.bindDetail('intent')}
          />
          <ActivationField {...form.bindDetail('activatedAt')} />
          <MethodField {...form.bindDetail('activationMethod')} />
          <TextField
            label={t('sigil.activationNotes')}
            placeholder={t('sigil.activationNotesPlaceholder')}
            minLineCount={2}
            {...form.bindDetail('activationNotes')}
          />
        </>
      }
    />
  );
}
