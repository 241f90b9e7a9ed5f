import type { ReactElement } from 'react';
import { EditorFrame } from '../editors/frame/EditorFrame';
import { useEntryForm, type EditorProps } from '../editors/frame/useEntryForm';

export function TarotEditor({ source }: EditorProps<'tarot'>): ReactElement {
  const form = useEntryForm(source);
  return <EditorFrame form={form} />;
}
