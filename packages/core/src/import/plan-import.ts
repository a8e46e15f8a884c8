import { isEqual } from 'es-toolkit';
import { periodSchema, type Period } from '../cycle/period';
import type { UnparsedPayload } from '../sync/protocol';
import type { ImportContent, ImportedRecord } from './import-content';
import { planPeriods, type PlannedPeriod } from './plan-periods';

/** `restored` was deleted from this account, and `replaced` is the profile, at the user's choice. */
export type ImportOutcome = PlannedPeriod['outcome'] | 'restored' | 'replaced';

export interface PlannedRecord extends ImportedRecord {
  outcome: ImportOutcome;
}

export interface StoredRecord {
  recordType: string;
  recordId: string;
  /** `null` is a tombstone. */
  payload: UnparsedPayload | null;
}

export interface ImportTarget {
  userId: string;
  storedRecords: readonly StoredRecord[];
  shouldReplaceProfile: boolean;
  createId: () => string;
}

export function isWritten({ outcome }: PlannedRecord): boolean {
  return outcome !== 'duplicate' && outcome !== 'conflict';
}

function getKey({ recordType, recordId }: Omit<StoredRecord, 'payload'>): string {
  return `${recordType}/${recordId}`;
}

function listPeriods(records: readonly StoredRecord[]): Period[] {
  return records
    .filter(({ recordType, payload }) => recordType === 'period' && payload !== null)
    .map(({ payload }) => periodSchema.parse(payload));
}

function listImportedRecords(content: ImportContent, target: ImportTarget): ImportedRecord[] {
  if (content.kind === 'periods') {
    return content.periods.map((period) => {
      const id = target.createId();
      return { recordType: 'period', recordId: id, payload: { ...period, id } };
    });
  }
  const { userId } = target;
  return content.records.map((record) =>
    record.recordType === 'profile'
      ? { ...record, recordId: userId, payload: { ...record.payload, id: userId } }
      : record,
  );
}

function decideOutcome(
  record: ImportedRecord,
  stored: StoredRecord | undefined,
  shouldReplaceProfile: boolean,
): ImportOutcome {
  if (stored === undefined) return 'added';
  if (stored.payload === null) return 'restored';
  if (isEqual(stored.payload, record.payload)) return 'duplicate';
  return record.recordType === 'profile' && shouldReplaceProfile ? 'replaced' : 'conflict';
}

/** Decides what happens to each imported record. A stored record that differs is kept. */
export function planImport(content: ImportContent, target: ImportTarget): PlannedRecord[] {
  const storedByKey = new Map(target.storedRecords.map((record) => [getKey(record), record]));
  const records = listImportedRecords(content, target).map((record) => ({
    ...record,
    outcome: decideOutcome(record, storedByKey.get(getKey(record)), target.shouldReplaceProfile),
  }));

  // A period with an unknown ID can still be one that the account has, so its dates decide.
  const isNewPeriod = (record: PlannedRecord): boolean =>
    record.recordType === 'period' && isWritten(record);
  const periodRecords = planPeriods(
    listPeriods(records.filter(isNewPeriod)),
    listPeriods(target.storedRecords),
  ).map(({ outcome, period }): PlannedRecord => {
    const record = { recordType: 'period', recordId: period.id, payload: period } as const;
    const isRestored = outcome === 'added' && storedByKey.has(getKey(record));
    return { ...record, outcome: isRestored ? 'restored' : outcome };
  });
  return [...periodRecords, ...records.filter((record) => !isNewPeriod(record))];
}
