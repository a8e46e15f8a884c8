import { round } from 'es-toolkit';
import type { VolumeUnit, WeightUnit } from '../profile/profile';

/** The precision at which a typed weight or volume reads back unchanged. */
export const MAX_TYPED_FRACTION_DIGITS = 2;

const CONVERSION_TOLERANCE = 1e-9;
const ML_PER_LITRE = 1000;
const KG_PER_UNIT: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
const ML_PER_UNIT: Record<VolumeUnit, number> = { ml: 1, fl_oz: 29.5735295625 };

export const VOLUME_UNIT_SYMBOLS: Record<VolumeUnit, string> = { ml: 'ml', fl_oz: 'fl oz' };

/** One tap of the water counter, in each unit. */
export const WATER_STEPS: Record<VolumeUnit, number> = { ml: 250, fl_oz: 8 };

/** Writes a number in the user's locale. */
type NumberFormatter = (value: number, maxFractionDigits: number) => string;

/** Keeps every digit of a value typed in this unit, and rounds any other to `fractionDigits`. */
function roundConvertedValue(value: number, fractionDigits: number): number {
  const typedValue = round(value, MAX_TYPED_FRACTION_DIGITS);
  const isTyped = Math.abs(value - typedValue) < CONVERSION_TOLERANCE;
  return isTyped ? typedValue : round(value, fractionDigits);
}

export function convertWeightToKg(weight: number, unit: WeightUnit): number {
  return weight * KG_PER_UNIT[unit];
}

/** Returns the weight in `unit`, rounded for display. */
export function convertWeightFromKg(weightKg: number, unit: WeightUnit): number {
  return roundConvertedValue(weightKg / KG_PER_UNIT[unit], 1);
}

export function convertVolumeToMl(volume: number, unit: VolumeUnit): number {
  return volume * ML_PER_UNIT[unit];
}

/** Returns the volume in `unit`, rounded for display. */
export function convertVolumeFromMl(volumeMl: number, unit: VolumeUnit): number {
  return roundConvertedValue(volumeMl / ML_PER_UNIT[unit], unit === 'ml' ? 0 : 1);
}

export function formatWeight(
  weightKg: number,
  unit: WeightUnit,
  formatNumber: NumberFormatter,
): string {
  return `${formatNumber(convertWeightFromKg(weightKg, unit), MAX_TYPED_FRACTION_DIGITS)} ${unit}`;
}

export function formatVolume(
  volumeMl: number,
  unit: VolumeUnit,
  formatNumber: NumberFormatter,
): string {
  const volume = convertVolumeFromMl(volumeMl, unit);
  return `${formatNumber(volume, MAX_TYPED_FRACTION_DIGITS)} ${VOLUME_UNIT_SYMBOLS[unit]}`;
}

/** Like `formatVolume`, but writes a metric total of 1,000 ml or more in litres. */
export function formatTotalVolume(
  volumeMl: number,
  unit: VolumeUnit,
  formatNumber: NumberFormatter,
): string {
  if (unit !== 'ml' || volumeMl < ML_PER_LITRE) return formatVolume(volumeMl, unit, formatNumber);
  return `${formatNumber(volumeMl / ML_PER_LITRE, 2)} L`;
}
