'use dom';

import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { BarChart, LineChart } from 'echarts/charts';
import { GridComponent } from 'echarts/components';
import { init, use as registerExtensions } from 'echarts/core';
import { SVGRenderer } from 'echarts/renderers';
import { isEqual } from 'es-toolkit';
import { useFonts } from 'expo-font';
import type { DOMProps } from 'expo/dom';
import { useEffect, useRef, useState, type MouseEvent, type ReactNode } from 'react';
import type { ChartAppearance, ChartData, ChartTooltip } from './chart-data';
import { createChartOption } from './chart-option';
import { TargetButton, TargetTooltip } from './chart-overlay';
import { findNearestTarget, listChartTargets, type ChartTarget } from './chart-targets';

registerExtensions([BarChart, LineChart, GridComponent, SVGRenderer]);

interface ChartCanvasProps {
  data: ChartData;
  appearance: ChartAppearance;
  dom?: DOMProps;
}

interface ChartLayout {
  width: number;
  targets: ChartTarget[];
}

/** The content of the WebView. React writes the tooltip, so its text is never parsed as HTML. */
export default function ChartCanvas({ data, appearance }: ChartCanvasProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  const [layout, setLayout] = useState<ChartLayout>({ width: 0, targets: [] });
  // A redraw replaces the targets, and the selection outlives it.
  const [selectedTooltip, setSelectedTooltip] = useState<ChartTooltip>();
  const selectedTarget = layout.targets.find(({ tooltip }) => isEqual(tooltip, selectedTooltip));
  useFonts({ DMSans_400Regular, DMSans_600SemiBold });

  useEffect(() => {
    const container = containerRef.current;
    if (container === null) return;
    const { height } = appearance;
    const chart = init(container, null, { renderer: 'svg', width: 1, height });
    const observer = new ResizeObserver(() => {
      const width = container.clientWidth;
      if (width === 0) return;
      chart.resize({ width, height });
      chart.setOption(createChartOption(data, appearance));
      const targets = listChartTargets(data, (point) => chart.convertToPixel('grid', point));
      setLayout({ width, targets });
    });
    observer.observe(container);
    return () => {
      observer.disconnect();
      chart.dispose();
    };
  }, [data, appearance]);

  function toggleTarget(target: ChartTarget | undefined): void {
    setSelectedTooltip(target === selectedTarget ? undefined : target?.tooltip);
  }

  function handleTap({ clientX, clientY, currentTarget }: MouseEvent): void {
    const { left, top } = currentTarget.getBoundingClientRect();
    toggleTarget(findNearestTarget(layout.targets, { x: clientX - left, y: clientY - top }));
  }

  return (
    <div
      onClick={handleTap}
      style={{
        position: 'relative',
        width: '100%',
        height: appearance.height,
        userSelect: 'none',
        WebkitUserSelect: 'none',
        WebkitTapHighlightColor: 'transparent',
      }}
    >
      <style>{'body { margin: 0; }'}</style>
      <div aria-hidden style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }}>
        <div ref={containerRef} />
      </div>
      {layout.targets
        .filter((target) => target.kind !== 'point')
        .map((target, index) => (
          <TargetButton key={index} target={target} onSelect={toggleTarget} />
        ))}
      {selectedTarget && (
        <TargetTooltip target={selectedTarget} chartWidth={layout.width} appearance={appearance} />
      )}
    </div>
  );
}
