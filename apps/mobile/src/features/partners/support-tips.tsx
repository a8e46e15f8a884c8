import type { CyclePhase } from '@pcos/core';
import type { ReactNode } from 'react';
import { ListCard } from '../../ui/card';
import { SectionHeader } from '../../ui/headers';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import supportTips from './support-tips.json';

interface TipListProps {
  title: string;
  tips: { title: string; body: string }[];
}

function TipList({ title, tips }: TipListProps): ReactNode {
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {tips.map((tip) => (
          <ListRow key={tip.title} title={tip.title} subtitle={tip.body} />
        ))}
      </ListCard>
    </>
  );
}

/** `phase` is `undefined` when it is not shared, and the tips are then general. */
export function SupportTips({ phase }: { phase: CyclePhase | undefined }): ReactNode {
  return (
    <>
      {phase && <TipList title="What may help now" tips={supportTips.phases[phase]} />}
      <TipList title="Supporting someone with PCOS" tips={supportTips.general} />
      <Text variant="caption" color="textMuted" isCentered>
        Predictions and phases are estimates, never contraception. Tips are general information, not
        medical advice.
      </Text>
    </>
  );
}
