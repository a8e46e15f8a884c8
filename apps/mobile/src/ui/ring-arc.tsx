import type { ReactNode } from 'react';
import { Circle } from 'react-native-svg';

const DOT_SPACING = 11;
const DOT_DIAMETER = 6;

export interface Ring {
  center: number;
  radius: number;
  strokeWidth: number;
}

/** Returns the point at `position`, a fraction of the ring clockwise from its top. */
export function getRingPoint(ring: Ring, position: number): { cx: number; cy: number } {
  const angle = 2 * Math.PI * position;
  return {
    cx: ring.center + ring.radius * Math.sin(angle),
    cy: ring.center - ring.radius * Math.cos(angle),
  };
}

interface RingArcProps {
  ring: Ring;
  /** Fractions of the ring, clockwise from its top. */
  start: number;
  end: number;
  color: string;
  isDotted?: boolean;
}

/** An arc with round ends, for use inside an Svg. */
export function RingArc({ ring, start, end, color, isDotted = false }: RingArcProps): ReactNode {
  const circumference = 2 * Math.PI * ring.radius;
  const length = Math.max(end - start, 0) * circumference;
  if (isDotted) {
    return Array.from({ length: Math.floor(length / DOT_SPACING) + 1 }, (_, index) => {
      const point = getRingPoint(ring, end - (index * DOT_SPACING) / circumference);
      return <Circle key={index} {...point} r={DOT_DIAMETER / 2} fill={color} />;
    });
  }
  return (
    <Circle
      cx={ring.center}
      cy={ring.center}
      r={ring.radius}
      fill="none"
      stroke={color}
      strokeWidth={ring.strokeWidth}
      strokeLinecap="round"
      strokeDasharray={[length, circumference]}
      transform={`rotate(${360 * start - 90} ${ring.center} ${ring.center})`}
    />
  );
}
