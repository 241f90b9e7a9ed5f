import type { ReactElement } from 'react';
import { Hint, TextField } from '../../../components';
import { t } from '../../../i18n';
import { FollowUpPicker } from '../../followUp/FollowUpPicker';
import { EditorFrame } from '../frame/EditorFrame';
import { useEntryForm, type EditorProps } from '../frame/useEntryForm';
import { CategoriesField } from './CategoriesField';
import { IngredientsField } from './IngredientsField';
import { MoodField } from './MoodField';
import { StepsField } from './StepsField';

export function SpellEditor({ source }: EditorProps<'spell'>): ReactElement {
  const form = useEntryForm(source);
  return (
    <EditorFrame form={form}>
      <TextField
        label={t('spell.intent')}
        placeholder={t('spell.intentPlaceholder')}
        minLineCount={2}
        {...form.bindDetail('intent')}
      />
      <CategoriesField {...form.bindDetail('categories')} />
      <IngredientsField {...form.bindDetail('ingredients')} />
      <StepsField {...form.bindDetail('steps')} />
      <MoodField {...form.bindDetail('mood')} />
      <TextField
        label={t('spell.moodWord')}
        isLabelHidden
        placeholder={t('spell.moodWord')}
        {...form.bindDetail('moodWord')}
      />
      <TextField
        label={t('spell.weather')}
        placeholder={t('spell.weatherPlaceholder')}
        {...form.bindDetail('weather')}
      />
      {form.values.baseline.archived ? (
        <Hint icon="archive-outline" text={t('followUp.archivedHint')} />
      ) : (
        <FollowUpPicker
          label={t('followUp.pickerLabel')}
          castAt={form.values.occurrence.occurredAt}
          countsFrom="cast"
          {...form.bindField('followUps')}
        />
      )}
    </EditorFrame>
  );
}
