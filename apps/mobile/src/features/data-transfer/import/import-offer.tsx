import inboxTray from '@lobehub/fluent-emoji-3d/assets/1f4e5.webp';
import { noop } from 'es-toolkit';
import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { z } from 'zod';
import { useAccount } from '../../../account/account-context';
import { saveLocalValue, useLocalValue } from '../../../account/use-local-value';
import type { LocalValue } from '../../../storage/local-values';
import { ChoiceCard } from '../../../ui/choice-card';
import { Tile } from '../../../ui/tile';

const IS_IMPORT_REQUESTED: LocalValue<boolean> = {
  key: 'isImportRequested',
  schema: z.boolean(),
  defaultValue: false,
};

/** Onboarding only stores the request, so that nothing is imported before consent is stored. */
export function ImportOffer(): ReactNode {
  const account = useAccount();
  const isRequested = useLocalValue(IS_IMPORT_REQUESTED) === true;
  return (
    <ChoiceCard
      role="checkbox"
      title="Import my history"
      subtitle="From Clue, Flo, drip or a file, right after these questions"
      leading={<Tile tone="water" illustration={inboxTray} />}
      isSelected={isRequested}
      onPress={() => saveLocalValue(account, IS_IMPORT_REQUESTED, !isRequested).catch(noop)}
    />
  );
}

/** Opens the import once, if it was requested in Onboarding. */
export function useOpenRequestedImport(): void {
  const account = useAccount();
  const isRequested = useLocalValue(IS_IMPORT_REQUESTED);
  useEffect(() => {
    if (!isRequested) return;
    saveLocalValue(account, IS_IMPORT_REQUESTED, null)
      .then(() => router.navigate('/import'))
      .catch(noop);
  }, [account, isRequested]);
}
