import type { ReactElement } from 'react';
import { AppText, Section } from '../../components';

/** A titled passage of the user's text. Renders nothing when the text is empty. */
export function TextSection({
  title,
  text,
}: {
  title: string;
  text: string;
}): ReactElement | null {
  return text === '' ? null : (
    <Section title={title}>
      <AppText selectable>{text}</AppText>
    </Section>
  );
}
