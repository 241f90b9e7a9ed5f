import type { ReactElement } from 'react';
import { EditorFrame } from '../editors/frame/EditorFrame';
import { useEntryForm, type EditorProps } from '../editors/frame/useEntryForm';
import { RecorderGate } from './recorder/RecorderGate';
import { VoiceNotesField } from './VoiceNotesField';

export function VoiceEditor({ source }: EditorProps<'voice'>): ReactElement {
  const form = useEntryForm(source);
  return (
    <RecorderGate form={form}>
      <EditorFrame
        form={form}
        leading={<VoiceNotesField {...form.bindField('audioNotes')} />}
      />
    </RecorderGate>
  );
}
