import type { ReactElement } from 'react';
import { EditorFrame } from '../frame/EditorFrame';
import { useEntryForm, type EditorProps } from '../frame/useEntryForm';

export function RitualEditor({ source }: EditorProps<'ritual'>): ReactElement {
  const form = useEntryForm(source);
  return <EditorFrame form={form} />;
}
