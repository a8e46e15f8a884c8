import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import {
  convertVolumeFromMl,
  convertVolumeToMl,
  convertWeightFromKg,
  convertWeightToKg,
  formatTotalVolume,
  formatVolume,
  formatWeight,
} from './units';

function formatNumber(value: number, maximumFractionDigits: number): string {
  return value.toLocaleString('en-GB', { maximumFractionDigits });
}

it.each(['kg', 'lb'] as const)('reads back every two-decimal weight typed in %s', (unit) => {
  const weights = range(2500, 77_200).map((hundredths) => hundredths / 100);

  const changedWeights = weights.filter(
    (weight) => convertWeightFromKg(convertWeightToKg(weight, unit), unit) !== weight,
  );

  expect(changedWeights).toEqual([]);
});

it.each(['ml', 'fl_oz'] as const)('reads back every two-decimal volume typed in %s', (unit) => {
  const volumes = range(1, 1_000_001).map((hundredths) => hundredths / 100);

  const changedVolumes = volumes.filter(
    (volume) => convertVolumeFromMl(convertVolumeToMl(volume, unit), unit) !== volume,
  );

  expect(changedVolumes).toEqual([]);
});

it.each([
  [70.25, 'kg', '70.25 kg'],
  [70.5, 'lb', '155.4 lb'],
  [181.436948, 'kg', '181.4 kg'],
] as const)('formats %d kg in %s as %s', (weightKg, unit, expected) => {
  expect(formatWeight(weightKg, unit, formatNumber)).toBe(expected);
});

it.each([
  [1250, 'ml', '1,250 ml'],
  [236.5882365, 'ml', '237 ml'],
  [250, 'fl_oz', '8.5 fl oz'],
] as const)('formats %d ml in %s as %s', (volumeMl, unit, expected) => {
  expect(formatVolume(volumeMl, unit, formatNumber)).toBe(expected);
});

it.each([
  [750, 'ml', '750 ml'],
  [1250, 'ml', '1.25 L'],
  [1250, 'fl_oz', '42.3 fl oz'],
] as const)('formats a total of %d ml in %s as %s', (volumeMl, unit, expected) => {
  expect(formatTotalVolume(volumeMl, unit, formatNumber)).toBe(expected);
});
