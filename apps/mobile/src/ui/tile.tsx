import type { ReactNode } from 'react';
import { Icon, type IconSource } from './icon';
import { Illustration } from './illustration';
import { Column } from './layout';
import { useColors } from './theme';
import { RADII, SIZES, type Tone } from './tokens';

interface TileProps {
  tone: Tone;
  icon?: IconSource;
  illustration?: number;
  size?: number;
}

/** A tinted rounded square that holds an icon or an illustration. */
export function Tile({ tone, icon, illustration, size = SIZES.touchTarget }: TileProps): ReactNode {
  const backgroundColor = useColors()[`${tone}Container`];
  const borderRadius = (RADII.tile * size) / SIZES.touchTarget;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius, backgroundColor }}
    >
      {icon && <Icon source={icon} color={tone} size={Math.round(size * 0.44)} />}
      {illustration !== undefined && <Illustration source={illustration} size={size * 0.68} />}
    </Column>
  );
}
