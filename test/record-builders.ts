import type { RecordPayloads, WritableRecordType } from '@pcos/core';
import * as factories from './factories';
import * as pathFactories from './path-factories';

/** A valid record of each type. The mapped type makes a new record type need an entry. */
export const RECORD_BUILDERS: {
  [Type in WritableRecordType]: (overrides: { id: string }) => RecordPayloads[Type];
} = {
  profile: factories.buildProfile,
  meal: factories.buildMeal,
  customFood: factories.buildCustomFood,
  logEntry: factories.buildSymptomEntry,
  customSymptom: factories.buildCustomSymptom,
  supplement: factories.buildSupplement,
  period: factories.buildPeriod,
  healthSample: factories.buildHealthSample,
  labResult: factories.buildLabResult,
  pause: factories.buildPause,
  pathPlan: pathFactories.buildPathPlan,
  pathTask: pathFactories.buildPathTask,
  shoppingTick: pathFactories.buildShoppingTick,
  favourite: ({ id }) => ({ id, contentId: 'red_lentil_dal' }),
};
