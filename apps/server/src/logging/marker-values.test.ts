import { writableRecordTypeSchema } from '@pcos/core';
import { sql } from 'drizzle-orm';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { expect, it, onTestFinished } from 'vitest';
import { createFakeSignInProviders } from '../../../../dev/server/fake-sign-in';
import { createFakeStore } from '../../../../dev/server/fake-store/fake-store';
import {
  buildMeal,
  buildMealItem,
  buildPeriod,
  buildSaveMutation,
  buildSymptomEntry,
  buildWeightEntry,
} from '../../../../test/factories';
import { RECORD_BUILDERS } from '../../../../test/record-builders';
import {
  createImage,
  photographMeal,
  setUpTestDatabase,
  startTestServer,
  waitForJobs,
  type TestServer,
} from '../../../../test/server';
import { listRoutes } from '../../../../test/server/open-api-routes';
import { createInvite, signInOwner } from '../../../../test/server/partners';

const testDatabase = setUpTestDatabase();

const TEXT_MARKER = 'zqmarkerzq';
const NUMBER_MARKER = 87.654321;
const DATE_MARKER = '2019-03-17';
const MARKER_PATTERN = new RegExp(`${TEXT_MARKER}|${NUMBER_MARKER}|${DATE_MARKER}`, 'i');

type Body = Pick<InjectOptions, 'body' | 'headers'>;

function createSyncBody(): Body {
  const note = TEXT_MARKER;
  const mutations = [
    ...writableRecordTypeSchema.options.map((recordType) => {
      const payload = RECORD_BUILDERS[recordType]({ id: crypto.randomUUID() });
      const markedFields = { note, name: note, testName: note };
      return buildSaveMutation(recordType, payload, { payload: { ...payload, ...markedFields } });
    }),
    buildSaveMutation('logEntry', buildWeightEntry({ weightKg: NUMBER_MARKER })),
    buildSaveMutation('logEntry', buildSymptomEntry({ note: `${note}\0` })),
    buildSaveMutation('meal', buildMeal({ items: [buildMealItem({ name: note })] })),
    // The second violates the exclusion constraint, whose error quotes the dates.
    buildSaveMutation('period', buildPeriod({ startDate: DATE_MARKER })),
    buildSaveMutation('period', buildPeriod({ startDate: DATE_MARKER })),
  ];
  return { body: { cursor: 0, mutations } };
}

/** A valid body for each route that takes one, and malformed ones. Each goes to every route. */
async function listBodies(): Promise<Body[]> {
  const text = TEXT_MARKER;
  const email = `${text}@example.com`;
  const jpeg = await createImage()
    .withExif({ IFD0: { Artist: text } })
    .jpeg()
    .toBuffer();
  const createRawBody = (contentType: string, body: string | Buffer): Body => ({
    headers: { 'content-type': contentType },
    body,
  });
  return [
    {},
    createSyncBody(),
    { body: { cursor: text, mutations: [{ recordType: text, payload: text }] } },
    { body: { email } },
    { body: { provider: 'email', email, code: '123456' } },
    { body: { provider: 'google', idToken: `fake:${text}` } },
    { body: { provider: 'apple', identityToken: text, authorizationCode: text, nonce: text } },
    { body: { provider: text, [text]: NUMBER_MARKER } },
    { body: { partnerName: text, ownerName: text, shareFields: [] } },
    { body: { partnerName: text, ownerName: text, shareFields: [text] } },
    { body: { code: text, x: NUMBER_MARKER, y: text } },
    { body: { productId: 'annual', appTransactionId: text } },
    { body: { signedTransaction: text, signedPayload: text } },
    createRawBody('application/json', `{"note": ${text}}`),
    createRawBody('image/jpeg', text),
    createRawBody('image/jpeg', jpeg),
  ];
}

/** Returns the log and the error responses after sending every body to every published route. */
async function sendMarkers(prepareServer?: (server: TestServer) => Promise<void>) {
  const server = await startTestServer(testDatabase, {
    appStore: (await createFakeStore()).appStore,
    signInProviders: { ...createFakeSignInProviders(), email: () => Promise.resolve() },
  });
  const requests = [];
  for (const { method, path } of await listRoutes(server)) {
    // A user for each route, because some routes end the session.
    const user = await signInOwner(server);
    const mealId = path.includes('{mealId}') ? (await photographMeal(user)).id : '';
    const url = path.replace('{mealId}', mealId).replace('{id}', (await createInvite(user)).id);
    requests.push({ user, method, url });
  }
  await prepareServer?.(server);

  const responses: LightMyRequestResponse[] = [];
  for (const { user, method, url } of requests) {
    for (const body of await listBodies()) {
      responses.push(await user.sendRequest({ method, url, ...body }));
    }
  }
  await waitForJobs(server.database);
  const errorResponses = responses.filter((response) => response.statusCode >= 400);
  return {
    statusCodes: [...new Set(responses.map((response) => response.statusCode))],
    lines: [...server.logLines, ...errorResponses.map((response) => response.body)],
  };
}

/** Makes each write fail with an error that quotes the whole row. */
async function failWrites({ database: { executor } }: TestServer) {
  await executor.execute(sql`
    create function fail_write() returns trigger language plpgsql as $$
      begin raise exception 'Refused %', new; end $$;
    do $$ declare name text; begin
      for name in select tablename from pg_tables where schemaname = 'public' loop
        execute format(
          'create trigger fail_write before insert or update on %I for each row execute function fail_write()',
          name
        );
      end loop;
    end $$
  `);
  onTestFinished(async () => {
    await executor.execute(sql`drop function fail_write cascade`);
  });
}

it('writes no submitted value to a log line or an error response', async () => {
  const { statusCodes, lines } = await sendMarkers();

  expect(statusCodes).toEqual(expect.arrayContaining([200, 204, 400]));
  expect(lines.filter((line) => MARKER_PATTERN.test(line))).toEqual([]);
});

it('writes no submitted value to a log line or an error response when queries fail', async () => {
  const { statusCodes, lines } = await sendMarkers(failWrites);

  expect(statusCodes).toContain(500);
  expect(lines.filter((line) => MARKER_PATTERN.test(line))).toEqual([]);
});
