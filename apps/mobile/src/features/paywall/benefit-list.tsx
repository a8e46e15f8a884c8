import type { PaidFeature } from '@pcos/core';
import { intersection, partition } from 'es-toolkit';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Route from 'lucide-react-native/icons/route';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import type { IconSource } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';
import type { Tone } from '../../ui/tokens';

const TILE_SIZE = 40;

interface Benefit {
  title: string;
  description: string;
  icon: IconSource;
  tone: Tone;
  features: PaidFeature[];
}

const BENEFITS: Benefit[] = [
  {
    title: 'Path',
    description: 'Lessons, meals and workouts made for you',
    icon: Route,
    tone: 'primary',
    features: ['path'],
  },
  {
    title: 'Full history, every discovery',
    description: 'With deeper body insights',
    icon: Sparkles,
    tone: 'luteal',
    features: ['full_history', 'all_discoveries', 'body_insights'],
  },
  {
    title: 'Doctor report',
    description: 'A clear summary for your next visit',
    icon: FileText,
    tone: 'water',
    features: ['doctor_report'],
  },
  {
    title: 'The whole Library',
    description: 'Every recipe and routine',
    icon: BookOpen,
    tone: 'meal',
    features: ['premium_content'],
  },
  {
    title: 'Partner Pass',
    description: 'Share only what you choose',
    icon: HeartHandshake,
    tone: 'menstrual',
    features: ['partner_sharing'],
  },
];

/** Lists what Premium includes, starting with the benefits that give `leadingFeatures`. */
export function BenefitList({ leadingFeatures }: { leadingFeatures: PaidFeature[] }): ReactNode {
  const benefits = partition(
    BENEFITS,
    ({ features }) => intersection(features, leadingFeatures).length > 0,
  ).flat();
  return (
    <Column gap="sm" role="list" aria-label="Included in Premium">
      {benefits.map(({ title, description, icon, tone }) => (
        <Row key={title} gap="md" role="listitem">
          <Tile tone={tone} icon={icon} size={TILE_SIZE} />
          <Column isFlexible>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
