import { NO_CONTENT_RESPONSES, type App } from '../../http/app';
import { getCaller, type AccountDependencies } from '../accounts';
import { deleteAccount } from './delete-account';
import { logDeletion } from './deletion-log';

const DELETION_SCHEMA = {
  summary: 'Delete the account and all of its data',
  response: NO_CONTENT_RESPONSES,
};

export function registerDeletionRoute(app: App, { database }: AccountDependencies): void {
  app.delete('/v1/account', { schema: DELETION_SCHEMA }, async (request, reply) => {
    const { userId } = getCaller(request);
    await deleteAccount(database, userId);
    logDeletion(request.log, userId);
    return reply.code(204).send();
  });
}
