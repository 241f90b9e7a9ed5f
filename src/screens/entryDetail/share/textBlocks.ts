type OptionalLine = string | null | false;

/** Joins the non-empty lines. */
export function joinLines(lines: OptionalLine[]): string {
  return lines.filter(Boolean).join('\n');
}

/** Returns `lines` under an upper-case heading, or an empty string when every line is empty. */
export function formatBlock(heading: string, lines: OptionalLine[]): string {
  const content = joinLines(lines);
  return content === '' ? '' : `${heading.toUpperCase()}\n${content}`;
}
