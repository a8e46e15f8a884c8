import type { UnparsedPayload } from '../sync/protocol';

export const ARCHIVE_FORMAT = 'pcos-health-tracker';
export const ARCHIVE_VERSION = 1;
export const DATA_FILE_NAME = 'data.json';

// Both limits are below those of a zip without the Zip64 extension.
export const MAX_ARCHIVE_BYTES = 4_000_000_000;
export const MAX_ARCHIVE_ENTRY_COUNT = 60_000;

/** The content of `data.json`, without its `format` and `version`. */
export interface ArchiveData {
  exportedAt: number;
  /** The live records by record type, those with pending edits included. */
  records: Record<string, UnparsedPayload[]>;
  /** Edits that the server refused and the user has not corrected. */
  rejectedEdits: UnparsedPayload[];
  /** What only the server holds, by table name; `null` in an export made without a connection. */
  serverData: Record<string, UnparsedPayload[]> | null;
}

export function getPhotoFileName(mealId: string): string {
  return `${mealId}.jpg`;
}
