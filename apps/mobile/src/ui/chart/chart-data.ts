import type { CalendarDate, DateRange } from '@pcos/core';
import type { ColorName, Colors } from '../tokens';

/** Two lines of plain text, such as "13 April" above "Planned 2.7". */
export interface ChartTooltip {
  title: string;
  text: string;
}

export interface ChartBar {
  label: string;
  /** A second, smaller line under `label`. */
  caption: string;
  /** `null` draws no bar. */
  value: number | null;
  valueLabel: string;
  color: ColorName;
  /** Marks a value that rests on little data. */
  isFaded: boolean;
  tooltip: ChartTooltip;
}

export interface BarChartData {
  kind: 'bars';
  bars: ChartBar[];
}

export interface TimePoint {
  date: CalendarDate;
  /** `null` breaks a line. */
  value: number | null;
  /** A point without one cannot be tapped. */
  tooltip?: ChartTooltip;
}

export interface TimeSeries {
  /** `milestones` is a dashed line with a ring on each point. */
  style: 'line' | 'dots' | 'milestones';
  color: ColorName;
  /** Oldest first. */
  points: TimePoint[];
}

/** The horizontal axis covers `range`, and distances on it are proportional to days. */
export interface TimeChartData {
  kind: 'time';
  range: DateRange;
  /** Later series are drawn on top. */
  series: TimeSeries[];
  /** The smallest step between two labels of the vertical axis. */
  minValueInterval: number;
}

export type ChartData = BarChartData | TimeChartData;

/** What the WebView cannot read from the app's contexts. */
export interface ChartAppearance {
  colors: Colors;
  height: number;
  fontScale: number;
  isAnimated: boolean;
  languageTag: string;
  /** Evenly spaced from the start to the end of a time axis. */
  dateLabels: string[];
}
