import { extname, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { App } from '@pcos/server';

/** Serves the exported browser preview. A path that names no file is a route of the app. */
export async function servePreview(app: App, staticDirectory: string): Promise<void> {
  await app.register(fastifyStatic, { root: resolve(staticDirectory), serve: false });
  app.get<{ Params: { '*': string } }>('/*', (request, reply) => {
    const path = request.params['*'];
    if (path.startsWith('v1/')) reply.callNotFound();
    else void reply.sendFile(extname(path) === '' ? 'index.html' : path);
  });
}
