import type { ReactElement } from 'react';
import { RowGroup, SwitchRow, TextField } from '../../../components';
import { t } from '../../../i18n';
import { EditorFrame } from '../frame/EditorFrame';
import { TermsField } from '../frame/TermsField';
import { useEntryForm, type EditorProps } from '../frame/useEntryForm';

const COMMON_SYMBOLS = t('dream.commonSymbols', { returnObjects: true });
const COMMON_EMOTIONS = t('dream.commonEmotions', { returnObjects: true });

export function DreamEditor({ source }: EditorProps<'dream'>): ReactElement {
  const form = useEntryForm(source);
  return (
    <EditorFrame form={form}>
      <TextField
        label={t('dream.narrative')}
        placeholder={t('dream.narrativePlaceholder')}
        minLineCount={5}
        {...form.bindField('body')}
      />
      <RowGroup>
        <SwitchRow
          icon="eye-outline"
          title={t('dream.lucid')}
          caption={t('dream.lucidCaption')}
          {...form.bindDetail('lucid')}
        />
      </RowGroup>
      <TermsField
        kind="symbol"
        label={t('dream.symbols')}
        inputLabel={t('dream.symbolInput')}
        defaultSuggestions={COMMON_SYMBOLS}
        {...form.bindDetail('symbols')}
      />
      <TermsField
        kind="emotion"
        label={t('dream.emotions')}
        inputLabel={t('dream.emotionInput')}
        defaultSuggestions={COMMON_EMOTIONS}
        {...form.bindDetail('emotions')}
      />
      <TextField
        label={t('dream.interpretation')}
        placeholder={t('dream.interpretationPlaceholder')}
        minLineCount={3}
        {...form.bindDetail('interpretation')}
      />
    </EditorFrame>
  );
}
