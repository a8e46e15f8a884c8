import type { RoutineBlock } from '@pcos/core';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gauge from 'lucide-react-native/icons/gauge';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { ListCard } from '../../../ui/card';
import { SectionHeader } from '../../../ui/headers';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';
import { CATEGORY_LABELS, EQUIPMENT_LABELS, LEVEL_LABELS } from '../describe-content';
import { ItemScreen } from '../item-screen';
import { MissingBody, MissingItemScreen } from '../missing-content';
import { useContent } from '../use-content';
import { useOpenedItem } from '../use-opened-item';
import { formatSeconds } from './format-seconds';

function BlockSection({ block }: { block: RoutineBlock }): ReactNode {
  const { title, roundCount, restSeconds, steps } = block;
  const details = compact([
    roundCount > 1 && `${roundCount} rounds`,
    restSeconds > 0 && `${restSeconds} s rests`,
  ]);
  return (
    <>
      <SectionHeader
        title={title}
        trailing={
          <Text variant="caption" color="textMuted">
            {details.join(' · ')}
          </Text>
        }
      />
      <ListCard>
        {steps.map(({ name, seconds, instruction, easierOption }) => (
          <Column key={name} accessible gap="xs" style={{ paddingVertical: SPACING.md }}>
            <Row justify="space-between">
              <Text variant="bodyStrong">{name}</Text>
              <Text variant="label" color="primary" style={{ flexShrink: 0 }}>
                {formatSeconds(seconds)}
              </Text>
            </Row>
            <Text>{instruction}</Text>
            <Text variant="caption" color="textMuted">
              Easier: {easierOption}
            </Text>
          </Column>
        ))}
      </ListCard>
    </>
  );
}

export function RoutineScreen(): ReactNode {
  const { item: routine, isLocked, origin } = useOpenedItem(useContent().catalogue?.routines);
  if (!routine) return <MissingItemScreen isRemoved={routine === null} />;

  const body = isLocked ? null : routine.body;
  const equipmentText = routine.equipment
    .map((equipment) => EQUIPMENT_LABELS[equipment])
    .join(', ');
  const openTimer = (): void =>
    router.push({ pathname: '/routine-timer', params: { contentId: routine.id, origin } });
  return (
    <ItemScreen
      item={routine}
      overline={CATEGORY_LABELS[routine.category]}
      facts={[
        { icon: Clock, text: `${routine.minutes} min` },
        { icon: Gauge, text: LEVEL_LABELS[routine.level] },
        { icon: Dumbbell, text: equipmentText || 'No equipment' },
      ]}
      footer={body && <Button label="Start routine" icon={Play} onPress={openTimer} />}
    >
      {body ? (
        <>
          {body.blocks.map((block) => (
            <BlockSection key={block.title} block={block} />
          ))}
          <Text variant="caption" color="textMuted">
            Stop if you feel pain, dizziness or unusual breathlessness. If you are pregnant, injured
            or have a heart condition, check with a clinician first.
          </Text>
        </>
      ) : (
        <MissingBody item={routine} isLocked={isLocked} />
      )}
    </ItemScreen>
  );
}
