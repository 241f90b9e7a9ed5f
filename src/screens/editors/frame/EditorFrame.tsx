import type { ReactElement, ReactNode } from 'react';
import { TextField } from '../../../components';
import type { EntryType } from '../../../domain/entry/entry';
import type { EntryInput } from '../../../domain/entry/entryInput';
import type { FormFields } from '../../../hooks/form/useFormFields';
import { t } from '../../../i18n';
import { useDateFormatter } from '../../../i18n/dateFormatter';
import { FormScreen, type FormScreenProps } from '../../shared/FormScreen';
import { VoiceNotesField } from '../../voice/VoiceNotesField';
import { formatDefaultTitle } from './editorText';
import { LinksField } from './LinksField';
import { OccurrenceField } from './OccurrenceField';
import { TermsField } from './TermsField';
import type { EntryForm } from './useEntryForm';

interface CommonFieldsProps<Type extends EntryType> {
  form: FormFields<EntryInput<Type>>;
}

export function DateAndTitleFields<Type extends EntryType>({
  form,
}: CommonFieldsProps<Type>): ReactElement {
  const dateFormatter = useDateFormatter();
  const { type, occurrence } = form.values;
  return (
    <>
      <OccurrenceField entryType={type} {...form.bindField('occurrence')} />
      <TextField
        label={t('editor.title')}
        placeholder={formatDefaultTitle(type, occurrence, dateFormatter)}
        minLineCount={1}
        submitBehavior="blurAndSubmit"
        {...form.bindField('title')}
      />
    </>
  );
}

export function AttachmentFields<Type extends EntryType>({
  form,
}: CommonFieldsProps<Type>): ReactElement {
  return (
    <>
      <TermsField
        kind="tag"
        label={t('entry.tags')}
        inputLabel={t('editor.tagInput')}
        {...form.bindField('tags')}
      />
      {/* The voice editor shows its recordings as its main content. */}
      {form.values.type !== 'voice' && (
        <VoiceNotesField {...form.bindField('audioNotes')} />
      )}
      <LinksField
        entryId={form.values.id}
        entryType={form.values.type}
        {...form.bindField('linkedIds')}
      />
    </>
  );
}

interface EditorFrameProps<Type extends EntryType> extends Pick<
  FormScreenProps<unknown>,
  'subtitle' | 'scrollEnabled' | 'onBack'
> {
  form: EntryForm<Type>;
  /** Content above the date and title, such as a canvas. */
  leading?: ReactNode;
  /** The fields of the entry type. */
  children?: ReactNode;
}

/** The parts that every editor shares: header, draft, date, title, tags, voice notes, links and save. */
export function EditorFrame<Type extends EntryType>({
  form,
  leading,
  children,
  ...screenProps
}: EditorFrameProps<Type>): ReactElement {
  const type: EntryType = form.values.type;
  return (
    <FormScreen
      form={form}
      title={form.screenTitle}
      saveLabel={t(`editor.save.${type}`)}
      {...screenProps}
    >
      {leading}
      <DateAndTitleFields form={form} />
      {children}
      <AttachmentFields form={form} />
    </FormScreen>
  );
}
