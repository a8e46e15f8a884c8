import type { Services } from '@pcos/mobile/src/services/services';
import type { DatabaseFiles } from '@pcos/mobile/src/services/sqlite';
import { noop } from 'es-toolkit';

/** Every edit that the user saves runs this statement. */
const OUTBOX_INSERT = 'INSERT INTO "outbox"';

function waitForever(): Promise<never> {
  return new Promise(noop);
}

function rejectOperation(): Promise<never> {
  return Promise.reject(new Error('Simulated failure, selected by the fault query parameter'));
}

function replaceSaves(files: DatabaseFiles, save: () => Promise<never>): DatabaseFiles {
  return {
    ...files,
    async open(userId) {
      const connection = await files.open(userId);
      return {
        ...connection,
        query: (sql, parameters) =>
          sql.includes(OUTBOX_INSERT) ? save() : connection.query(sql, parameters),
      };
    },
  };
}

/** Returns the services to replace for `fault`, a state of the phone that a browser cannot be in. */
export function simulateFault(services: Services, fault: string | null): Partial<Services> {
  const { camera, databaseFiles, healthStore, notifications } = services;
  switch (fault) {
    case null:
      return {};
    case 'camera-blocked':
      return { camera: { ...camera, getPermission: () => Promise.resolve('blocked') } };
    case 'camera-unavailable':
      return { camera: { ...camera, getPermission: rejectOperation } };
    case 'health-pending':
      return { healthStore: { ...healthStore, readChanges: waitForever } };
    case 'health-failed':
      return { healthStore: { ...healthStore, readDailyTotals: rejectOperation } };
    case 'notifications-refused':
      return {
        notifications: {
          ...notifications,
          hasPermission: () => Promise.resolve(false),
          requestPermission: () => Promise.resolve(false),
        },
      };
    case 'save-pending':
      return { databaseFiles: replaceSaves(databaseFiles, waitForever) };
    case 'save-failed':
      return { databaseFiles: replaceSaves(databaseFiles, rejectOperation) };
    default:
      throw new Error(`Unknown fault "${fault}": expected a case of simulateFault`);
  }
}
