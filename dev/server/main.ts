import { parseArgs } from 'node:util';
import { runUntilSignal } from '@pcos/server';
import { readDevelopmentOptions } from './development-options';
import { startDevelopmentServer } from './development-server';

await runUntilSignal(async () => {
  const { values } = parseArgs({ options: { 'static-directory': { type: 'string' } } });
  const server = await startDevelopmentServer({
    ...readDevelopmentOptions(),
    staticDirectory: values['static-directory'],
  });
  console.log(`Development server listening at ${server.url}`);
  return server;
});
