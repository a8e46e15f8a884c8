const PREVIEW_PATTERN = /^.{0,80}/u;

/** Returns the first line of `note`, cut to 80 code points, with an ellipsis if more follows. */
export function createNotePreview(note: string): string {
  const preview = PREVIEW_PATTERN.exec(note)?.[0] ?? '';
  return preview === note ? note : `${preview}…`;
}
