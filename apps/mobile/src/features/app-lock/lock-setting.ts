import { z } from 'zod';
import type { LocalValue } from '../../storage/local-values';

export const IS_LOCK_ENABLED: LocalValue<boolean> = {
  key: 'isAppLockEnabled',
  schema: z.boolean(),
  defaultValue: false,
};
