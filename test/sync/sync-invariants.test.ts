import { tmpdir } from 'node:os';
import { doPeriodsOverlap, periodSchema, type SyncedRecord } from '@pcos/core';
import { difference, pick, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import {
  SHARED_SESSION_SECRET,
  startServerProcess,
  type ServerProcess,
} from '../faults/server-process';
import { setUpTestDatabase } from '../server/test-database';
import { startTestServer } from '../server/test-server';
import { arbitraryScenario } from './arbitrary-scenario';
import { simulateScenario, type Save, type SimulationResult } from './simulator';

const RUN_COUNT = 25;
const RECORD_FIELDS = ['recordType', 'recordId', 'editedAt', 'version', 'payload'] as const;

vi.setConfig({ testTimeout: 300_000 });
const database = setUpTestDatabase();

// Each scenario alternates between a server in this process and one in a child process.
let otherServer: ServerProcess;
beforeAll(async () => {
  otherServer = await startServerProcess(database, tmpdir());
});
afterAll(() => otherServer.kill());

async function checkInvariant(
  seed: number,
  check: (result: SimulationResult) => void | Promise<void>,
) {
  const server = await startTestServer(database, { sessionSecret: SHARED_SESSION_SECRET });
  await fc.assert(
    fc.asyncProperty(arbitraryScenario, async (scenario) =>
      check(await simulateScenario(server, otherServer.url, scenario)),
    ),
    { seed, numRuns: RUN_COUNT },
  );
}

function sortByVersion(records: SyncedRecord[]) {
  return sortBy(records, ['version']).map((record) => pick(record, RECORD_FIELDS));
}

function isReplacedByLaterSave(save: Save, saves: Save[]) {
  return saves
    .slice(saves.indexOf(save) + 1)
    .some(
      ({ phoneIndex, write }) =>
        phoneIndex === save.phoneIndex &&
        write.recordType === save.write.recordType &&
        write.recordId === save.write.recordId,
    );
}

it('makes every phone converge on the records of the server', async () => {
  await checkInvariant(1, ({ phoneStates, serverRecords }) => {
    for (const { records } of phoneStates) {
      expect(sortByVersion(records)).toEqual(sortByVersion(serverRecords));
    }
  });
});

it('applies, supersedes or visibly rejects every save', async () => {
  await checkInvariant(2, ({ saves, outcomes, phoneStates }) => {
    for (const save of saves.filter((candidate) => !isReplacedByLaterSave(candidate, saves))) {
      const outcome = outcomes.find(({ mutationId }) => mutationId === save.mutationId);
      const rejection = phoneStates[save.phoneIndex]?.rejections.find(
        ({ recordType, recordId }) =>
          recordType === save.write.recordType && recordId === save.write.recordId,
      );

      expect(outcome).toBeDefined();
      expect(rejection?.payload).toEqual(
        outcome?.status === 'rejected' ? save.write.payload : undefined,
      );
    }
  });
});

it('changes nothing when every request is replayed', async () => {
  await checkInvariant(3, async ({ user, requests, serverRecords }) => {
    for (const { mutations, cursor } of requests.toReversed())
      await user.syncRecords(mutations, cursor);

    expect(await user.pullRecords()).toEqual(serverRecords);
  });
});

it('never stores overlapping periods', async () => {
  await checkInvariant(4, ({ serverRecords }) => {
    const periods = serverRecords.flatMap(({ recordType, payload }) =>
      recordType === 'period' && payload ? [periodSchema.parse(payload)] : [],
    );

    const overlapping = periods.filter((first) =>
      periods.some((second) => first !== second && doPeriodsOverlap(first, second)),
    );
    expect(overlapping).toEqual([]);
  });
});

it('never requires a resync without a restore', async () => {
  await checkInvariant(6, ({ saves, requests }) => {
    const savedIds = saves.map((save) => save.mutationId);
    const sentIds = requests.flatMap(({ mutations }) =>
      mutations.map(({ mutationId }) => mutationId),
    );

    expect(difference(sentIds, savedIds)).toEqual([]);
  });
});

it('drains every outbox', async () => {
  await checkInvariant(5, ({ phoneStates }) => {
    expect(phoneStates.flatMap((state) => state.pendingMutations)).toEqual([]);
  });
});
