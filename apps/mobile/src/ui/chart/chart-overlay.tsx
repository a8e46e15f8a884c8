import type { CSSProperties, ReactNode } from 'react';
import { RADII, SIZES, SPACING, TYPOGRAPHY } from '../tokens';
import type { ChartAppearance } from './chart-data';
import { MILESTONE_DIAMETER } from './chart-option';
import type { ChartTarget } from './chart-targets';

const TOOLTIP_HEIGHT = 62;
const MARKER_DIAMETER = MILESTONE_DIAMETER + 2 * SIZES.selection;

function createCircleStyle({ x, y }: ChartTarget): CSSProperties {
  return {
    position: 'absolute',
    left: x - MARKER_DIAMETER / 2,
    top: y - MARKER_DIAMETER / 2,
    width: MARKER_DIAMETER,
    height: MARKER_DIAMETER,
    borderRadius: RADII.pill,
  };
}

interface TargetButtonProps {
  target: ChartTarget;
  onSelect: (target: ChartTarget) => void;
}

/** Gives a bar or milestone a name and the keyboard focus. */
export function TargetButton({ target, onSelect }: TargetButtonProps): ReactNode {
  return (
    <button
      type="button"
      aria-label={`${target.tooltip.title}: ${target.tooltip.text}`}
      style={{ ...createCircleStyle(target), padding: 0, border: 0, background: 'none' }}
      onClick={(event) => {
        event.stopPropagation();
        onSelect(target);
      }}
    />
  );
}

interface TargetTooltipProps {
  target: ChartTarget;
  chartWidth: number;
  appearance: ChartAppearance;
}

export function TargetTooltip({ target, chartWidth, appearance }: TargetTooltipProps): ReactNode {
  const { colors, fontScale } = appearance;
  const fitsAbove = target.y > TOOLTIP_HEIGHT * fontScale;
  // Shifting by the target's share of the width keeps the tooltip inside the chart.
  const shiftPercent = (100 * target.x) / chartWidth;
  const getFont = (variant: 'caption' | 'bodyStrong'): CSSProperties => ({
    fontFamily: `${TYPOGRAPHY[variant].fontFamily}, sans-serif`,
    fontSize: TYPOGRAPHY[variant].fontSize * fontScale,
  });
  return (
    <div style={{ pointerEvents: 'none' }}>
      {target.kind !== 'bar' && (
        <div style={{ ...createCircleStyle(target), background: colors[target.color] }} />
      )}
      <div
        role="tooltip"
        style={{
          position: 'absolute',
          left: target.x,
          top: target.y + (fitsAbove ? -SPACING.md : SPACING.md),
          transform: `translate(-${shiftPercent}%, ${fitsAbove ? '-100%' : '0'})`,
          boxSizing: 'border-box',
          width: 'max-content',
          maxWidth: chartWidth,
          padding: `${SPACING.xs + SPACING.xxs}px ${SPACING.md}px`,
          borderRadius: RADII.tile,
          background: colors.text,
          color: colors.surface,
          textAlign: 'center',
        }}
      >
        <div style={getFont('caption')}>{target.tooltip.title}</div>
        <div style={getFont('bodyStrong')}>{target.tooltip.text}</div>
      </div>
    </div>
  );
}
