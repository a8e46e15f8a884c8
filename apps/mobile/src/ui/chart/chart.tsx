import { addDays, countDaysBetween, type DateRange } from '@pcos/core';
import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useFormatter, type Formatter } from '../../format/formatter';
import { useServices } from '../../services/services-context';
import { useColors } from '../theme';
import ChartCanvas from './chart-canvas';
import type { ChartData } from './chart-data';

const DEFAULT_HEIGHT = 180;
// Axis labels cannot wrap. The text alternative and the finding above a chart scale fully.
const MAX_FONT_SCALE = 1.2;
const MIN_DAY_COUNT_WITH_YEAR = 300;

// Callers rebuild their data on each render, and each new object would redraw the chart.
const MemoizedChartCanvas = memo(ChartCanvas, isEqual);

interface ChartProps {
  data: ChartData;
  /** The text alternative: what the chart shows, with its main values. */
  description: string;
  height?: number;
}

function listDateLabels({ startDate, endDate }: DateRange, formatter: Formatter): string[] {
  const dayCount = countDaysBetween(startDate, endDate);
  if (dayCount >= MIN_DAY_COUNT_WITH_YEAR) {
    return [startDate, endDate].map((date) => formatter.formatDate(date, 'shortWithYear'));
  }
  const middleDates = dayCount > 1 ? [addDays(startDate, Math.round(dayCount / 2))] : [];
  return [startDate, ...middleDates, endDate].map((date) => formatter.formatDate(date, 'short'));
}

/** An ECharts chart in a WebView. A tap shows the tooltip of the nearest bar or point. */
export function Chart({ data, description, height = DEFAULT_HEIGHT }: ChartProps): ReactNode {
  const formatter = useFormatter();
  const appearance = {
    height,
    colors: useColors(),
    fontScale: Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE),
    isAnimated: !useReducedMotion(),
    languageTag: useServices().locale.languageTag,
    dateLabels: data.kind === 'time' ? listDateLabels(data.range, formatter) : [],
  };
  return (
    <View accessible role="figure" aria-label={description} style={{ height }}>
      <MemoizedChartCanvas
        data={data}
        appearance={appearance}
        dom={{
          style: { height },
          scrollEnabled: false,
          bounces: false,
          contentInsetAdjustmentBehavior: 'never',
          showsVerticalScrollIndicator: false,
        }}
      />
    </View>
  );
}
