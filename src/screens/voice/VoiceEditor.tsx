import type { ReactElement } from 'react';
import { EditorFrame } from '../editors/frame/EditorFrame';
import { useEntryForm, type EditorProps } from '../editors/frame/useEntryForm';

export function VoiceEditor({ source }: EditorProps<'voice'>): ReactElement {
  const form = useEntryForm(source);
  return <EditorFrame form={form} />;
}
