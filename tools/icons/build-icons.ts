import palette from '@pcos/mobile/src/ui/palette.json';
import path from 'node:path';
import sharp from 'sharp';

const ASSET_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/assets');
const SIZE_PX = 1024;

interface IconStyle {
  background: string;
  foreground: string;
  accent: string;
  /** The mark's size relative to the canvas. */
  scale: number;
}

/** Draws the cycle ring, solid for the days known and dotted for those not, around a leaf. */
function drawIcon({ background, foreground, accent, scale }: IconStyle): string {
  const dots = [252, 276, 300, 324].map(
    (angle) => `<circle cy="-40" r="3.6" fill="${accent}" transform="rotate(${angle + 10})"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE_PX}" height="${SIZE_PX}" viewBox="-50 -50 100 100">
    <rect x="-50" y="-50" width="100" height="100" fill="${background}"/>
    <g transform="scale(${scale})">
      <path d="M0 -40A40 40 0 1 1 -33.2 22.4" fill="none" stroke="${foreground}" stroke-width="10" stroke-linecap="round"/>
      ${dots.join('')}
      <path d="M-15 16C-20 -6 -6 -18 17 -17C18 6 6 19 -11 17.5L4 -3Z" fill="${foreground}"/>
    </g>
  </svg>`;
}

const { light, dark } = palette;
const appIcon = { foreground: light.background, accent: dark.menstrual };
const ICONS: Record<string, IconStyle> = {
  icon: { ...appIcon, background: light.primary, scale: 0.74 },
  'adaptive-icon': { ...appIcon, background: 'none', scale: 0.52 },
  'splash-light': {
    background: 'none',
    foreground: light.primary,
    accent: light.menstrual,
    scale: 1,
  },
  'splash-dark': { background: 'none', foreground: dark.primary, accent: dark.menstrual, scale: 1 },
};

for (const [name, style] of Object.entries(ICONS)) {
  await sharp(Buffer.from(drawIcon(style))).toFile(path.join(ASSET_DIRECTORY, `${name}.png`));
}
