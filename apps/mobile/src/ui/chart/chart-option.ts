import type { BarSeriesOption, LineSeriesOption } from 'echarts/charts';
import type { GridComponentOption } from 'echarts/components';
import type { ComposeOption } from 'echarts/core';
import { MOTION_DURATION_MS, OPACITY, SIZES, SPACING, TYPOGRAPHY } from '../tokens';
import type {
  BarChartData,
  ChartAppearance,
  ChartData,
  TimeChartData,
  TimeSeries,
} from './chart-data';
import { getFlatAxisBounds } from './flat-axis-bounds';

export const MILESTONE_DIAMETER = 11;

const DENSE_POINT_COUNT = 120;
const BAR_RADIUS = 10;
const LABEL_FONT_SIZE = TYPOGRAPHY.overline.fontSize;

type ChartOption = ComposeOption<BarSeriesOption | LineSeriesOption | GridComponentOption>;

function createLabelStyle({ colors, fontScale }: ChartAppearance): {
  color: string;
  fontFamily: string;
  fontSize: number;
} {
  return {
    color: colors.textMuted,
    fontFamily: `${TYPOGRAPHY.caption.fontFamily}, sans-serif`,
    fontSize: LABEL_FONT_SIZE * fontScale,
  };
}

function createBarOption({ bars }: BarChartData, appearance: ChartAppearance): ChartOption {
  const { colors, fontScale } = appearance;
  const lineHeight = TYPOGRAPHY.overline.lineHeight * fontScale;
  return {
    grid: { left: 0, right: 0, top: lineHeight + SPACING.sm, bottom: 2 * lineHeight + SPACING.sm },
    xAxis: {
      type: 'category',
      data: bars.map((bar) => `${bar.label}\n${bar.caption}`),
      axisLine: { show: false },
      axisTick: { show: false },
      axisLabel: { ...createLabelStyle(appearance), lineHeight, interval: 0 },
    },
    yAxis: { type: 'value', show: false, max: ({ max }) => max || 1 },
    series: [
      {
        type: 'bar',
        silent: true,
        barWidth: '66%',
        barMaxWidth: 64,
        barMinHeight: 4,
        label: {
          show: true,
          position: 'top',
          opacity: 1,
          color: colors.text,
          fontFamily: `${TYPOGRAPHY.captionStrong.fontFamily}, sans-serif`,
          fontSize: TYPOGRAPHY.captionStrong.fontSize * fontScale,
          formatter: ({ dataIndex }) => bars[dataIndex]?.valueLabel ?? '',
        },
        data: bars.map(({ value, color, isFaded }) => ({
          value: value ?? 0,
          itemStyle: {
            color: colors[value === null ? 'outline' : color],
            opacity: isFaded ? OPACITY.disabled : 1,
            borderRadius: BAR_RADIUS,
          },
        })),
      },
    ],
  };
}

function createTimeSeries(series: TimeSeries, { colors }: ChartAppearance): LineSeriesOption {
  const color = colors[series.color];
  const base: LineSeriesOption = {
    type: 'line',
    silent: true,
    clip: false,
    symbol: 'circle',
    data: series.points.map((point) => [Date.parse(point.date), point.value]),
  };
  switch (series.style) {
    case 'line':
      return {
        ...base,
        smooth: 0.3,
        smoothMonotone: 'x',
        // One point has no line to show.
        showSymbol: series.points.length === 1,
        symbolSize: 8,
        itemStyle: { color },
        lineStyle: { color, width: 3, cap: 'round', join: 'round' },
      };
    case 'dots':
      return {
        ...base,
        symbolSize: series.points.length > DENSE_POINT_COUNT ? 4 : 7,
        itemStyle: { color, opacity: 0.35 },
        lineStyle: { width: 0 },
      };
    case 'milestones':
      return {
        ...base,
        symbolSize: MILESTONE_DIAMETER,
        itemStyle: { color: colors.surface, borderColor: color, borderWidth: SIZES.selection },
        lineStyle: { color, width: SIZES.selection, type: [4, 4], opacity: 0.6 },
      };
  }
}

function createTimeOption(data: TimeChartData, appearance: ChartAppearance): ChartOption {
  const { colors, dateLabels, languageTag } = appearance;
  const min = Date.parse(data.range.startDate);
  const max = Date.parse(data.range.endDate);
  const interval = (max - min) / (dateLabels.length - 1);
  const values = data.series.flatMap(({ points }) => points).flatMap(({ value }) => value ?? []);
  return {
    grid: {
      left: 0,
      right: SPACING.sm,
      top: SPACING.md,
      bottom: 0,
      outerBoundsMode: 'same',
      outerBoundsContain: 'axisLabel',
    },
    xAxis: {
      type: 'value',
      min,
      max,
      interval,
      axisLine: { show: false },
      axisTick: { show: false },
      splitLine: { show: false },
      axisLabel: {
        ...createLabelStyle(appearance),
        margin: SPACING.md,
        alignMinLabel: 'left',
        alignMaxLabel: 'right',
        showMinLabel: true,
        showMaxLabel: true,
        hideOverlap: true,
        formatter: (time) => dateLabels[Math.round((time - min) / interval)] ?? '',
      },
    },
    yAxis: {
      type: 'value',
      scale: true,
      splitNumber: 3,
      minInterval: data.minValueInterval,
      ...getFlatAxisBounds(values, data.minValueInterval),
      axisLine: { show: false },
      axisTick: { show: false },
      splitLine: { lineStyle: { color: colors.outline } },
      axisLabel: {
        ...createLabelStyle(appearance),
        margin: SPACING.md,
        formatter: (value) => value.toLocaleString(languageTag),
      },
    },
    series: data.series.map((series) => createTimeSeries(series, appearance)),
  };
}

export function createChartOption(data: ChartData, appearance: ChartAppearance): ChartOption {
  const option =
    data.kind === 'bars' ? createBarOption(data, appearance) : createTimeOption(data, appearance);
  return { ...option, animation: appearance.isAnimated, animationDuration: MOTION_DURATION_MS };
}
