import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { toast } from 'sonner-native';
import { useAccount } from '../../account/account-context';
import { saveLocalValue, useLocalValue } from '../../account/use-local-value';
import { useServices } from '../../services/services-context';
import { readLocalValue } from '../../storage/local-values';
import { listRecords } from '../../storage/record-queries';
import { createDeletion } from '../../sync/record-write';
import { HEALTH_CONNECTION, HEALTH_SOURCE_NAMES, NEW_CONNECTION } from './health-connection';
import { importHealthData } from './import-health-data';

const IMPORT_STATE_QUERY_KEY = ['healthImportState'];
/** Runs imports and disconnections one after another. */
const MUTATION_SCOPE = { id: 'health' };

/** A number is the progress, from 0 to 1, of an import of the whole 90 days. */
export type ImportState = number | 'idle' | 'failed';

export function useImportState(): ImportState {
  return (
    useQuery<ImportState>({ queryKey: IMPORT_STATE_QUERY_KEY, queryFn: skipToken }).data ?? 'idle'
  );
}

/** Returns a function that imports what changed, or with `isFull` reads the 90 days again. */
export function useImportHealthData(): (options: { isFull: boolean }) => void {
  const account = useAccount();
  const { healthStore, clock } = useServices();
  const setState = (state: ImportState): void =>
    void account.queryClient.setQueryData(IMPORT_STATE_QUERY_KEY, state);
  return useMutation({
    scope: MUTATION_SCOPE,
    async mutationFn({ isFull }: { isFull: boolean }) {
      const storedConnection = await account.database.read((queryable) =>
        readLocalValue(queryable, HEALTH_CONNECTION),
      );
      if (storedConnection === null) return;
      const connection = isFull ? NEW_CONNECTION : storedConnection;
      const context = { account, healthStore, connection, now: clock.getTime() };
      const nextConnection = await importHealthData(context, (progress) => {
        if (connection.importedAt === null) setState(progress);
      });
      await saveLocalValue(account, HEALTH_CONNECTION, nextConnection);
    },
    onSuccess: () => setState('idle'),
    onError: () => setState('failed'),
  }).mutate;
}

/** Returns a function that asks for access. `useForegroundImport` then imports. */
export function useConnectHealth(): () => Promise<void> {
  const account = useAccount();
  const { healthStore } = useServices();
  const name = HEALTH_SOURCE_NAMES[healthStore.source];
  return async () => {
    try {
      if (!(await healthStore.isAvailable())) {
        toast.error(`${name} isn't available on this phone`);
      } else if (await healthStore.requestAccess()) {
        await saveLocalValue(account, HEALTH_CONNECTION, NEW_CONNECTION);
      } else {
        toast(`Not connected. You can allow access in ${name}.`);
      }
    } catch {
      toast.error(`Couldn't connect to ${name}`);
    }
  };
}

export function useDisconnectHealth(): (options: { shouldRemoveData: boolean }) => void {
  const account = useAccount();
  const { source } = useServices().healthStore;
  return useMutation({
    scope: MUTATION_SCOPE,
    async mutationFn({ shouldRemoveData }: { shouldRemoveData: boolean }) {
      if (shouldRemoveData) {
        const samples = await account.database.read((queryable) =>
          listRecords(queryable, 'healthSample'),
        );
        const ownSamples = samples.filter((sample) => sample.source === source);
        await account.writeRecords(ownSamples.map(({ id }) => createDeletion('healthSample', id)));
      }
      await saveLocalValue(account, HEALTH_CONNECTION, null);
    },
    onError: () => toast.error("Couldn't disconnect. Please try again."),
  }).mutate;
}

/** While connected, imports at launch and on each return to the foreground. */
export function useForegroundImport(): void {
  const isConnected = Boolean(useLocalValue(HEALTH_CONNECTION));
  const importData = useImportHealthData();
  useEffect(() => {
    if (!isConnected) return;
    importData({ isFull: false });
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') importData({ isFull: false });
    });
    return () => subscription.remove();
  }, [isConnected, importData]);
}
