import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@pcos/core';
import { noop } from 'es-toolkit';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useServices } from '../services/services-context';
import { useRequiredContext } from '../services/use-required-context';

const SETTINGS_KEY = 'settings';

interface SettingsCache {
  settings: Settings;
  cacheSettings: (settings: Settings) => void;
}

const SettingsContext = createContext<SettingsCache | null>(null);

/**
 * The profile owns the settings, so that they reach every phone. This copy applies them from the
 * first frame, before the account's database is open.
 */
export function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const { plainStorage } = useServices();
  const [settings, setSettings] = useState<Settings | null>(null);

  useEffect(() => {
    plainStorage
      .getItem(SETTINGS_KEY)
      .then((json) => setSettings(settingsSchema.parse(JSON.parse(json ?? 'null'))))
      .catch(() => setSettings(DEFAULT_SETTINGS));
  }, [plainStorage]);

  useEffect(() => {
    if (settings) plainStorage.setItem(SETTINGS_KEY, JSON.stringify(settings)).catch(noop);
  }, [plainStorage, settings]);

  const cache = useMemo(() => settings && { settings, cacheSettings: setSettings }, [settings]);
  return cache && <SettingsContext value={cache}>{children}</SettingsContext>;
}

export function useSettingsCache(): SettingsCache {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

export function useSettings(): Settings {
  return useSettingsCache().settings;
}
