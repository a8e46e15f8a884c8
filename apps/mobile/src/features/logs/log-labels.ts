import type { LogType, TimeOfDay } from '@pcos/core';
import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Pill from 'lucide-react-native/icons/pill';
import Weight from 'lucide-react-native/icons/weight';
import type { IconSource } from '../../ui/icon';
import type { Tone } from '../../ui/tokens';
import type { LogTab } from './open-log-sheet';

interface LogTabLabels {
  name: string;
  /** The title of the sheet for a new entry. */
  prompt: string;
  icon: IconSource;
  tone: Tone;
}

export const LOG_TABS: Record<LogTab, LogTabLabels> = {
  symptom: { name: 'Symptom', prompt: 'How are you feeling?', icon: Activity, tone: 'luteal' },
  period: { name: 'Period', prompt: 'Log your period', icon: Droplet, tone: 'menstrual' },
  weight: { name: 'Weight', prompt: 'Log your weight', icon: Weight, tone: 'water' },
  water: { name: 'Water', prompt: 'Add water', icon: GlassWater, tone: 'water' },
  supplement: { name: 'Supplement', prompt: 'What did you take?', icon: Pill, tone: 'primary' },
  movement: { name: 'Movement', prompt: 'How did you move?', icon: Footprints, tone: 'primary' },
};

export const TIME_OF_DAY_NAMES: Record<TimeOfDay, string> = {
  morning: 'Morning',
  midday: 'Midday',
  evening: 'Evening',
  bedtime: 'Bedtime',
};

export function getLogTab(type: LogType): LogTab {
  return type === 'no_symptoms' ? 'symptom' : type;
}
