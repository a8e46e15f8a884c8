import type { ReactNode } from 'react';
import { Chart } from '../../ui/chart/chart';
import type { ChartBar } from '../../ui/chart/chart-data';

/** Its text alternative is the title and every tooltip. */
export function BarChart({ title, bars }: { title: string; bars: ChartBar[] }): ReactNode {
  const sentences = bars.map(({ tooltip }) => `${tooltip.title}: ${tooltip.text}`);
  return <Chart data={{ kind: 'bars', bars }} description={[title, ...sentences].join('. ')} />;
}
