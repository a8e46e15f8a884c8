import type { IllustrationName } from '@pcos/core';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Card, ListCard } from '../../ui/card';
import type { Action } from '../../ui/empty-state';
import { TabHeader } from '../../ui/headers';
import { Illustration } from '../../ui/illustration';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { CONTENT_ARTWORK } from '../library';
import { ContentTile } from './content-tile';

const PARTS: { illustration: IllustrationName; title: string; subtitle: string }[] = [
  {
    illustration: 'bulb',
    title: 'Short lessons',
    subtitle: 'Three minutes each, with their sources',
  },
  {
    illustration: 'salad',
    title: 'A week of meals',
    subtitle: 'To suit your diet, with a shopping list',
  },
  {
    illustration: 'muscle',
    title: 'Workouts that build',
    subtitle: 'For your time and kit, with days off',
  },
  {
    illustration: 'chart',
    title: 'Your goal, drawn out',
    subtitle: 'Gentle milestones beside your own logs',
  },
];

interface PathIntroProps {
  title: string;
  message: string;
  action: Action;
}

/** The tab of a user without a plan, or without access to it. */
export function PathIntro({ title, message, action }: PathIntroProps): ReactNode {
  return (
    <Screen footer={<Button {...action} />}>
      <TabHeader title="Your Path" />
      <Card tone="primary" gap="sm" style={{ paddingVertical: SPACING.xl }}>
        <Row justify="center" align="flex-end" gap="lg">
          <Illustration source={CONTENT_ARTWORK.seedling.illustration} size={44} />
          <Illustration source={CONTENT_ARTWORK.blossom.illustration} size={60} />
          <Illustration source={CONTENT_ARTWORK.tree.illustration} size={84} />
        </Row>
        <Text variant="section" role="heading" isCentered>
          {title}
        </Text>
        <Text isCentered>{message}</Text>
      </Card>
      <ListCard>
        {PARTS.map(({ illustration, ...row }) => (
          <ListRow key={row.title} {...row} leading={<ContentTile illustration={illustration} />} />
        ))}
      </ListCard>
    </Screen>
  );
}
