import { range } from 'es-toolkit';
import { expect, it, onTestFinished } from 'vitest';
import { startSmtpServer, type ReceivedCode } from '../../../../../dev/server/smtp-server';
import { getErrorCode, setUpTestDatabase, startTestServer } from '../../../../../test/server';
import { DEFAULT_RATE_LIMITS } from '../../http/rate-limits';
import { createSmtpCodeSender } from './email-code-sender';

const MINUTE_MS = 60_000;
const testDatabase = setUpTestDatabase();

async function setUpEmail() {
  const email = `${crypto.randomUUID()}@example.com`;
  const receivedCodes: ReceivedCode[] = [];
  const smtpServer = await startSmtpServer((receivedCode) => receivedCodes.push(receivedCode));
  onTestFinished(smtpServer.close);
  const sender = createSmtpCodeSender({ url: smtpServer.url, senderAddress: 'app@example.com' });
  const server = await startTestServer(testDatabase, {
    signInProviders: { email: sender },
    rateLimits: DEFAULT_RATE_LIMITS,
  });

  const requestCode = () =>
    server.app.inject({ method: 'POST', url: '/v1/auth/email-code', body: { email } });
  const receiveCode = async () => {
    await requestCode();
    return receivedCodes.at(-1)?.code ?? '';
  };
  const signIn = (code: string, address = email) => {
    const body = { provider: 'email', email: address, code };
    return server.app.inject({ method: 'POST', url: '/v1/auth/sessions', body });
  };
  return { server, smtpServer, email, receivedCodes, requestCode, receiveCode, signIn };
}

function createWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

it('sends a 6-digit code to the address', async () => {
  const { email, receivedCodes, requestCode } = await setUpEmail();

  const response = await requestCode();

  expect(response.statusCode).toBe(204);
  expect(receivedCodes).toMatchObject([{ recipient: email }]);
  expect(receivedCodes[0]?.code).toMatch(/^\d{6}$/);
});

it('signs in with the code, in any letter case of the address', async () => {
  const { email, receiveCode, signIn } = await setUpEmail();

  const response = await signIn(await receiveCode(), email.toUpperCase());

  expect(response.json()).toMatchObject({ session: { authProvider: 'email' } });
});

it('refuses the code for another address', async () => {
  const { receiveCode, signIn } = await setUpEmail();

  const response = await signIn(await receiveCode(), 'other@example.com');

  expect(getErrorCode(response)).toBe('invalid_credential');
});

it('admits one of two simultaneous uses of a code', async () => {
  const { receiveCode, signIn } = await setUpEmail();
  const code = await receiveCode();

  const responses = await Promise.all([signIn(code), signIn(code)]);

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 400]);
});

it.each([
  { elapsedMs: 10 * MINUTE_MS - 1, statusCode: 200 },
  { elapsedMs: 10 * MINUTE_MS, statusCode: 400 },
])('answers $statusCode to a code after $elapsedMs ms', async ({ elapsedMs, statusCode }) => {
  const { server, receiveCode, signIn } = await setUpEmail();
  const code = await receiveCode();
  server.clock.advanceTime(elapsedMs);

  expect((await signIn(code)).statusCode).toBe(statusCode);
});

it.each([
  { wrongCount: 4, statusCode: 200 },
  { wrongCount: 5, statusCode: 400 },
])('answers $statusCode to a code after $wrongCount wrong ones', async (row) => {
  const { receiveCode, signIn } = await setUpEmail();
  const code = await receiveCode();
  await Promise.all(range(row.wrongCount).map(() => signIn(createWrongCode(code))));

  expect((await signIn(code)).statusCode).toBe(row.statusCode);
});

it.each([
  { elapsedMs: 59 * MINUTE_MS, statusCode: 429 },
  { elapsedMs: 60 * MINUTE_MS, statusCode: 204 },
])('answers $statusCode to a sixth request after $elapsedMs ms', async (row) => {
  const { server, requestCode } = await setUpEmail();
  await Promise.all(range(5).map(requestCode));
  server.clock.advanceTime(row.elapsedMs);

  expect((await requestCode()).statusCode).toBe(row.statusCode);
});

it('gives service_unavailable when the SMTP server is unreachable', async () => {
  const { smtpServer, requestCode } = await setUpEmail();
  await smtpServer.close();

  expect(getErrorCode(await requestCode())).toBe('service_unavailable');
});
