import { describe, expect, it } from 'vitest';
import { setUpTestDatabase, startTestServer } from '../../../../../test/server';
import { createInvite, listLinks, signInOwner } from '../../../../../test/server/partners';

const appLinks = {
  appleAppId: 'TEAM123456.com.example.app',
  appStoreUrl: 'https://store.example.com/app',
  android: { packageName: 'com.example.app', certificateFingerprints: ['AA:BB'] },
};

const testDatabase = setUpTestDatabase();

describe('the invite page', () => {
  it('shows the code and links to the app and its stores', async () => {
    const { app } = await startTestServer(testDatabase, { appLinks });

    const { body } = await app.inject('/invite/acde2345');

    expect(body).toContain('ACDE-2345');
    expect(body).toContain('href="pcostracker://invite/ACDE2345"');
    expect(body).toContain('href="https://store.example.com/app"');
    expect(body).toContain('details?id=com.example.app"');
  });

  it('does not redeem the code', async () => {
    const server = await startTestServer(testDatabase);
    const owner = await signInOwner(server);
    const { code } = await createInvite(owner);

    await server.app.inject(`/invite/${code}`);

    expect(await listLinks(owner)).toMatchObject([{ status: 'pending' }]);
  });

  it('answers 404 to a malformed code without repeating it', async () => {
    const { app } = await startTestServer(testDatabase);

    const response = await app.inject(`/invite/${encodeURIComponent('<script>')}`);

    expect(response.statusCode).toBe(404);
    expect(response.body).not.toMatch(/script/i);
  });
});

describe('the association file', () => {
  it('for iOS lists the app and the invite path as JSON', async () => {
    const { app } = await startTestServer(testDatabase, { appLinks });

    const response = await app.inject('/.well-known/apple-app-site-association');

    expect(response.headers['content-type']).toMatch(/^application\/json/);
    expect(response.json()).toEqual({
      applinks: {
        details: [{ appIDs: ['TEAM123456.com.example.app'], components: [{ '/': '/invite/*' }] }],
      },
    });
  });

  it('for Android lists the package and its certificates', async () => {
    const { app } = await startTestServer(testDatabase, { appLinks });

    const response = await app.inject('/.well-known/assetlinks.json');

    expect(response.json()).toMatchObject([
      { target: { package_name: 'com.example.app', sha256_cert_fingerprints: ['AA:BB'] } },
    ]);
  });

  it.each(['apple-app-site-association', 'assetlinks.json'])(
    '%s is absent without its configuration',
    async (fileName) => {
      const { app } = await startTestServer(testDatabase);

      expect((await app.inject(`/.well-known/${fileName}`)).statusCode).toBe(404);
    },
  );
});
