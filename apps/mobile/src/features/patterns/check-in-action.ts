import type { Action } from '../../ui/empty-state';
import { openLogSheet } from '../logs';

export const CHECK_IN_ACTION: Action = {
  label: 'Log how you feel',
  onPress: () => openLogSheet({ tab: 'symptom' }),
};
