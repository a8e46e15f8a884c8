/** A file that cannot be imported. The message is shown to the user, and is never logged. */
export class ImportError extends Error {}

/** Throws when `byteCount` exceeds `maxByteCount`. `subject` starts the user's message. */
export function checkSize(subject: string, byteCount: number, maxByteCount: number): void {
  if (byteCount <= maxByteCount) return;
  const limit = maxByteCount >= 1e9 ? `${maxByteCount / 1e9} GB` : `${maxByteCount / 1e6} MB`;
  throw new ImportError(`${subject} is larger than ${limit}, the most that can be imported.`);
}
