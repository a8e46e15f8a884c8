import { router } from 'expo-router';
import Activity from 'lucide-react-native/icons/activity';
import Camera from 'lucide-react-native/icons/camera';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useHasLargeText } from '../../ui/use-has-large-text';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';
import { Touchable } from '../../ui/touchable';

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
  return (
    <Row gap={gap} justify="space-around" align="flex-start" isWrapping>
      {QUICK_ADDS.map(({ title, label, tone, icon, href }) => (
        <Touchable key={title} label={label} onPress={() => router.push(href)}>
          <Column gap="xs" align="center">
            <Tile tone={tone} icon={icon} size={52} />
            <Text variant="captionStrong">{title}</Text>
          </Column>
        </Touchable>
      ))}
    </Row>
  );
}
