import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Camera from 'lucide-react-native/icons/camera';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';
import { SIZES } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useHasLargeText } from '../../ui/use-has-large-text';

const TILE_SIZE = 52;
/** In a narrower window, five tiles of TILE_SIZE would touch. */
const MIN_WIDTH_FOR_LARGE_TILES = 360;

const QUICK_ADDS = [
  { title: 'Meal', label: 'Log a meal', tone: 'meal', icon: Camera, href: '/meal/capture' },
  {
    title: 'Symptom',
    label: 'Log a symptom',
    tone: 'luteal',
    icon: Activity,
    href: '/log?tab=symptom',
  },
  {
    title: 'Period',
    label: 'Log a period',
    tone: 'menstrual',
    icon: Droplet,
    href: '/log?tab=period',
  },
  {
    title: 'Move',
    label: 'Log movement',
    tone: 'primary',
    icon: Footprints,
    href: '/log?tab=movement',
  },
  { title: 'More', label: 'Log more', tone: 'water', icon: Plus, href: '/log?tab=supplement' },
] as const;

export function QuickAdd(): ReactNode {
  const gap = useHasLargeText() ? 'lg' : 'none';
  const { width } = useWindowDimensions();
  const tileSize = width < MIN_WIDTH_FOR_LARGE_TILES ? SIZES.touchTarget : TILE_SIZE;
  return (
    <Row gap={gap} justify="space-around" align="flex-start" isWrapping>
      {QUICK_ADDS.map(({ title, label, tone, icon, href }) => (
        <Touchable key={title} label={label} onPress={() => router.push(href)}>
          <Column gap="xs" align="center">
            <Tile tone={tone} icon={icon} size={tileSize} />
            <Text variant="captionStrong">{title}</Text>
          </Column>
        </Touchable>
      ))}
    </Row>
  );
}
