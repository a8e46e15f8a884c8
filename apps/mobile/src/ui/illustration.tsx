import { Image } from 'expo-image';
import type { ReactNode } from 'react';

interface IllustrationProps {
  /** An imported WebP file of `@lobehub/fluent-emoji-3d/assets/`. */
  source: number;
  /** At most 96, the resolution of the files. */
  size: number;
}

export function Illustration({ source, size }: IllustrationProps): ReactNode {
  return (
    <Image
      source={source}
      style={{ width: size, height: size }}
      accessibilityLabel=""
      aria-hidden
    />
  );
}
