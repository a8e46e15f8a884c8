import { minBy } from 'es-toolkit';
import type { ColorName } from '../tokens';
import type { ChartData, ChartTooltip } from './chart-data';

/** Pixels from the top left corner of the chart. */
interface Position {
  x: number;
  y: number;
}

/** A bar or point that shows its tooltip when tapped. */
export interface ChartTarget extends Position {
  kind: 'bar' | 'milestone' | 'point';
  color: ColorName;
  tooltip: ChartTooltip;
}

type Projection = (coordinates: [number, number]) => number[];

export function listChartTargets(data: ChartData, convertToPixel: Projection): ChartTarget[] {
  function getPosition(coordinates: [number, number]): Position {
    const [x = 0, y = 0] = convertToPixel(coordinates);
    return { x, y };
  }

  if (data.kind === 'bars') {
    return data.bars.map(({ value, color, tooltip }, index) => ({
      ...getPosition([index, value ?? 0]),
      kind: 'bar',
      color,
      tooltip,
    }));
  }
  return data.series.flatMap(({ style, color, points }) =>
    points.flatMap(({ date, value, tooltip }): ChartTarget[] => {
      if (value === null || tooltip === undefined) return [];
      const kind = style === 'milestones' ? 'milestone' : 'point';
      return [{ ...getPosition([Date.parse(date), value]), kind, color, tooltip }];
    }),
  );
}

/** A tap anywhere selects a target, so that a small point needs no precision. */
export function findNearestTarget(
  targets: readonly ChartTarget[],
  tap: Position,
): ChartTarget | undefined {
  return minBy(targets, ({ kind, x, y }) => Math.hypot(x - tap.x, kind === 'bar' ? 0 : y - tap.y));
}
