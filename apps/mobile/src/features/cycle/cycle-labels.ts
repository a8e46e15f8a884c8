import type { CyclePhase, Flow, PauseReason } from '@pcos/core';
import type { ColorName } from '../../ui/tokens';

interface PhaseLabels {
  /** For a chart axis or a legend. */
  name: string;
  /** For one day, worded as an estimate. */
  estimate: string;
  color: ColorName;
  textColor: ColorName;
}

export const PHASES: Record<CyclePhase, PhaseLabels> = {
  menstrual: {
    name: 'Period',
    estimate: 'On your period',
    color: 'menstrual',
    textColor: 'menstrual',
  },
  follicular: {
    name: 'Follicular',
    estimate: 'Likely follicular',
    color: 'follicular',
    textColor: 'primary',
  },
  ovulatory: {
    name: 'Mid-cycle',
    estimate: 'Likely mid-cycle',
    color: 'ovulatory',
    textColor: 'meal',
  },
  luteal: { name: 'Luteal', estimate: 'Likely luteal', color: 'luteal', textColor: 'luteal' },
  unknown: { name: 'Unclear', estimate: 'Phase unclear', color: 'outline', textColor: 'textMuted' },
};

export const FLOW_NAMES: Record<Flow, string> = {
  light: 'Light',
  medium: 'Medium',
  heavy: 'Heavy',
};

export const PAUSE_NAMES: Record<PauseReason, string> = {
  pregnancy: 'Pregnancy',
  breastfeeding: 'Breastfeeding',
  hormonal_contraception: 'Hormonal contraception',
};
