/** Safe-area insets by screen size. */
export const PHONE_INSETS = {
  '320x568': { top: 20, bottom: 0 },
  '390x844': { top: 47, bottom: 30 },
  '430x932': { top: 59, bottom: 34 },
};

const searchParams = new URLSearchParams(window.parent.location.search);

/** Options from the query string of the preview page. */
export const previewOptions = {
  size: (searchParams.get('size') ?? '390x844') as keyof typeof PHONE_INSETS,
  textScale: searchParams.get('textScale') ?? '1',
  locale: searchParams.get('locale') ?? navigator.language,
  /** `local` survives a reload and holds about 5 MB. `memory` holds a large journal. */
  storage: searchParams.get('storage') ?? 'local',
  /** An ISO 8601 start time. It also stops the clock from running by itself. */
  now: searchParams.get('now'),
};

/** Reloads the preview with a changed option. */
export function setPreviewOption(
  name: keyof typeof previewOptions,
  value: string,
): void {
  searchParams.set(name, value);
  window.parent.location.search = searchParams.toString();
}
