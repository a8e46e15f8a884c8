import type { PhaseTemplate, PlanPhase } from '@pcos/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../ui/badge';
import { TextButton } from '../../ui/button';
import { Card, ListCard } from '../../ui/card';
import { Overline } from '../../ui/headers';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { ContentTile } from './content-tile';
import type { ActivePath } from './use-path';

const SEGMENT_HEIGHT = 6;

export function findPhaseTemplate(path: ActivePath, phase: PlanPhase): PhaseTemplate | undefined {
  return path.context.catalogue.phases.find((template) => template.id === phase);
}

function describePhaseWeeks({ weeks }: ActivePath, phase: PlanPhase): string {
  const phases = weeks.map((week) => week.phase);
  return `Weeks ${phases.indexOf(phase) + 1} to ${phases.lastIndexOf(phase) + 1}`;
}

function WeekSegments({ path: { weeks, position } }: { path: ActivePath }): ReactNode {
  const colors = useColors();
  return (
    <Row gap="xxs" aria-hidden>
      {weeks.map(({ startDate }, weekIndex) => (
        <View
          key={startDate}
          style={{
            flex: 1,
            height: SEGMENT_HEIGHT,
            borderRadius: RADII.pill,
            backgroundColor: weekIndex <= position.weekIndex ? colors.primary : colors.outline,
          }}
        />
      ))}
    </Row>
  );
}

export function CurrentPhaseCard({ path }: { path: ActivePath }): ReactNode {
  const template = findPhaseTemplate(path, path.currentWeek.phase);
  if (template === undefined) return null;
  return (
    <Card style={{ paddingBottom: SPACING.xs }}>
      <Row gap="md">
        <ContentTile illustration={template.illustration} />
        <Column isFlexible>
          <Overline>{describePhaseWeeks(path, template.id)}</Overline>
          <Text variant="section" role="heading">
            {template.title}
          </Text>
        </Column>
      </Row>
      <Text color="textMuted">{template.summary}</Text>
      <Column gap="xs">
        <WeekSegments path={path} />
        <TextButton label="See the whole plan" onPress={() => router.push('/plan')} />
      </Column>
    </Card>
  );
}

export function PhaseList({ path }: { path: ActivePath }): ReactNode {
  const currentPhase = path.position.isComplete ? null : path.currentWeek.phase;
  return (
    <ListCard>
      {path.context.catalogue.phases.map(({ id, title, illustration }) => (
        <ListRow
          key={id}
          title={title}
          subtitle={describePhaseWeeks(path, id)}
          leading={<ContentTile illustration={illustration} />}
          trailing={id === currentPhase && <Badge label="Now" />}
        />
      ))}
    </ListCard>
  );
}
