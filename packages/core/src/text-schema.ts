import { z } from 'zod';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 2000;

// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;

/** Returns the schema of trimmed user text. Its messages are shown to the user. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, `Use ${maxLength} characters or fewer`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      "This has a character that can't be saved. Try typing it again",
    );
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1, 'Enter a name');

/** An empty string means no note. */
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);
