import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { ARCHIVE_FORMAT, ARCHIVE_VERSION } from '../export/archive-format';
import { RECORD_SCHEMAS, recordTypeSchema, writableRecordTypeSchema } from '../sync/record-types';
import { instantSchema } from '../time/entry-time';
import type { Archive, ImportedRecord } from './import-content';
import { ImportError } from './import-error';

const headerSchema = z.object({ format: z.literal(ARCHIVE_FORMAT), version: z.int() });
const bodySchema = z.object({
  exportedAt: instantSchema,
  records: z.record(z.string(), z.array(z.unknown())),
});

const NEWER_VERSION_MESSAGE =
  'This export comes from a newer version of the app. Update the app, then try again.';

function parseRecords(typeName: string, payloads: unknown[]): ImportedRecord[] {
  if (!recordTypeSchema.safeParse(typeName).success) throw new ImportError(NEWER_VERSION_MESSAGE);
  const recordType = writableRecordTypeSchema.safeParse(typeName).data;
  // The server derives the other types again, as it does a photo's analysis.
  if (recordType === undefined) return [];

  const records = payloads.map((unparsedPayload, index) => {
    const { data: payload, error } = RECORD_SCHEMAS[recordType].safeParse(unparsedPayload);
    if (payload) return { recordType, recordId: payload.id, payload };
    const fieldName = error.issues[0]?.path.join('.') ?? '';
    throw new ImportError(
      `This export has been changed or damaged: "${fieldName}" isn't valid in ${recordType} number ${index + 1}.`,
    );
  });
  return uniqBy(records, (record) => record.recordId);
}

/** Returns `null` when `json` is not an export of this app. One invalid record refuses them all. */
export function parseArchive(json: unknown): Archive | null {
  const header = headerSchema.safeParse(json).data;
  if (!header) return null;
  if (header.version > ARCHIVE_VERSION) throw new ImportError(NEWER_VERSION_MESSAGE);
  const body = bodySchema.safeParse(json).data;
  if (!body) throw new ImportError('This export has been changed or damaged: it lists no records.');

  const records = Object.entries(body.records).flatMap(([typeName, payloads]) =>
    parseRecords(typeName, payloads),
  );
  return { kind: 'archive', exportedAt: body.exportedAt, records, photoReadersByMealId: new Map() };
}
