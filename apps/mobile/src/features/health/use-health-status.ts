import { createEntryTime } from '@pcos/core';
import { useLocalValue } from '../../account/use-local-value';
import { useFormatter } from '../../format/formatter';
import { useToday } from '../../services/use-today';
import { HEALTH_CONNECTION } from './health-connection';
import { IMPORT_DAY_COUNT } from './import-health-data';
import { useImportState } from './use-health-data';

export interface HealthStatus {
  kind: 'not_connected' | 'importing' | 'failed' | 'no_data' | 'connected';
  text: string;
  /** From 0 to 1, while importing. */
  progress: number;
}

/** Returns `undefined` until SQLite answers. */
export function useHealthStatus(): HealthStatus | undefined {
  const connection = useLocalValue(HEALTH_CONNECTION);
  const importState = useImportState();
  const { formatRelativeDate, formatTime } = useFormatter();
  const today = useToday();
  const progress = typeof importState === 'number' ? importState : 0;

  if (connection === undefined) return undefined;
  if (connection === null) return { kind: 'not_connected', text: 'Not connected', progress };
  if (importState === 'failed') {
    return { kind: 'failed', text: "Couldn't read your health data", progress };
  }
  if (importState !== 'idle' || connection.importedAt === null) {
    return { kind: 'importing', text: `Importing your last ${IMPORT_DAY_COUNT} days…`, progress };
  }
  if (!connection.hasData) return { kind: 'no_data', text: 'No data found', progress };
  const time = createEntryTime(connection.importedAt);
  return {
    kind: 'connected',
    text: `Updated: ${formatRelativeDate(time.localDate, today)}, ${formatTime(time)}`,
    progress,
  };
}
