import { expect, it } from 'vitest';
import { NetworkError } from './api-error';
import { createHttpClient } from './http-client';

const REQUEST = { method: 'GET', path: '/v1/photo' } as const;

function createClient(response: Response) {
  return createHttpClient({
    apiUrl: 'https://api.example.com',
    fetch: () => Promise.resolve(response),
  });
}

it('rejects a body that is shorter than its Content-Length', async () => {
  const client = createClient(new Response('12', { headers: { 'content-length': '3' } }));

  await expect(client.fetchBytes(REQUEST)).rejects.toBeInstanceOf(NetworkError);
});

it("reports no error code for a proxy's own error page", async () => {
  const client = createClient(new Response('<h1>Gone</h1>', { status: 410 }));

  await expect(client.sendRequest(REQUEST)).rejects.toMatchObject({ code: null });
});
