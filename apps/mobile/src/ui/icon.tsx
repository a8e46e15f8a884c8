import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useColors } from './theme';
import { SIZES, type ColorName } from './tokens';

/** Import each from its own module: `import Camera from 'lucide-react-native/icons/camera'`. */
export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
}

export function Icon({ source: Source, color = 'text', size = SIZES.icon }: IconProps): ReactNode {
  return <Source color={useColors()[color]} size={size} style={{ flexShrink: 0 }} aria-hidden />;
}
