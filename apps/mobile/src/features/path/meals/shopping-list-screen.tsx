import {
  buildShoppingList,
  createShoppingTick,
  formatQuantity,
  getPlanDate,
  type Aisle,
  type ShoppingItem,
  type ShoppingSection,
} from '@pcos/core';
import { router, useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { Fragment, type ReactNode } from 'react';
import { toast } from 'sonner-native';
import { useRecords } from '../../../account/use-records';
import { useWriteRecords } from '../../../account/use-write-records';
import { useFormatter } from '../../../format/formatter';
import { useServices } from '../../../services/services-context';
import { createDeletion, createSave } from '../../../sync/record-write';
import { IconButton } from '../../../ui/button';
import { Card, ListCard } from '../../../ui/card';
import { CheckMark } from '../../../ui/check-mark';
import { EmptyState } from '../../../ui/empty-state';
import { NavigationHeader, SectionHeader } from '../../../ui/headers';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { ProgressBar } from '../../../ui/progress-bar';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { CONTENT_ARTWORK } from '../../library';
import { ContentTile } from '../content-tile';
import { PlanGate } from '../plan-gate';
import type { ActivePath } from '../use-path';

const AISLE_LABELS: Record<Aisle, string> = {
  fruit_and_vegetables: 'Fruit and vegetables',
  meat_and_fish: 'Meat and fish',
  chilled: 'Chilled',
  bakery: 'Bakery',
  tins_and_jars: 'Tins and jars',
  grains_and_pulses: 'Grains and pulses',
  nuts_and_dried_fruit: 'Nuts, seeds and dried fruit',
  oils_and_spices: 'Oils and spices',
  frozen: 'Frozen',
};

function describeItem({ ingredient, quantity }: ShoppingItem): string {
  return `${ingredient.name}, ${formatQuantity(quantity, ingredient.unit)}`;
}

function ShareButton({ sections }: { sections: ShoppingSection[] }): ReactNode {
  const { shareText } = useServices();
  const paragraphs = sections.flatMap(({ aisle, items }) => {
    const lines = items.filter((item) => !item.isTicked).map(describeItem);
    return lines.length === 0 ? [] : [AISLE_LABELS[aisle], ...lines].join('\n');
  });
  return (
    <IconButton
      label="Share what's left to get"
      icon={Share}
      isDisabled={paragraphs.length === 0}
      onPress={() =>
        shareText(paragraphs.join('\n\n')).catch(() => toast.error("Couldn't share the list."))
      }
    />
  );
}

function ListSummary({ title, items }: { title: string; items: ShoppingItem[] }): ReactNode {
  const tickedCount = items.filter((item) => item.isTicked).length;
  return (
    <Card>
      <Row gap="md">
        <ContentTile illustration="trolley" />
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textMuted">
            {`${tickedCount} of ${items.length} ticked`}
          </Text>
        </Column>
      </Row>
      <ProgressBar label="Items ticked" progress={tickedCount / items.length} />
      <Text variant="caption" color="textMuted">
        For one person, leftovers included. Start by ticking what you already have.
      </Text>
    </Card>
  );
}

function ItemRow({ item, onPress }: { item: ShoppingItem; onPress: () => unknown }): ReactNode {
  const { ingredient, quantity, isTicked } = item;
  return (
    <ListRow
      role="checkbox"
      aria-checked={isTicked}
      accessibilityLabel={[describeItem(item), ingredient.labelAdvice].filter(Boolean).join('. ')}
      title={ingredient.name}
      subtitle={ingredient.labelAdvice ?? undefined}
      leading={<CheckMark isChecked={isTicked} />}
      trailing={<Text color="textMuted">{formatQuantity(quantity, ingredient.unit)}</Text>}
      onPress={onPress}
    />
  );
}

function ShoppingList({ path }: { path: ActivePath }): ReactNode {
  const { plan, weeks, context, currentWeek } = path;
  const { formatDate } = useFormatter();
  const { playHaptic } = useServices();
  const writeRecords = useWriteRecords();
  const week = weeks[Number(useLocalSearchParams().weekIndex)] ?? currentWeek;
  const { startDate } = week;
  const endDate = getPlanDate(week, 1, -1);
  const ticks = useRecords('shoppingTick', { dateRange: { startDate, endDate: startDate } });
  if (ticks === undefined) return <Screen />;

  const planTicks = ticks.filter((tick) => tick.planId === plan.id);
  const sections = buildShoppingList(week, context.catalogue.ingredients, planTicks);

  function toggleItem({ ingredient, quantity, isTicked }: ShoppingItem): Promise<boolean> {
    const key = { planId: plan.id, localDate: startDate, ingredientId: ingredient.id };
    const tick = createShoppingTick({ ...key, quantity });
    playHaptic();
    return writeRecords([
      isTicked ? createDeletion('shoppingTick', tick.id) : createSave('shoppingTick', tick),
    ]);
  }

  return (
    <Screen
      header={
        <NavigationHeader title="Shopping list" trailing={<ShareButton sections={sections} />} />
      }
    >
      {sections.length === 0 ? (
        <EmptyState
          illustration={CONTENT_ARTWORK.trolley.illustration}
          title="Nothing to buy"
          message="No recipe fits your diet, cooking time and foods to avoid."
          action={{ label: 'Change your plan', onPress: () => router.push('/plan/adjust') }}
        />
      ) : (
        <ListSummary
          title={`${formatDate(startDate, 'short')} to ${formatDate(endDate, 'short')}`}
          items={sections.flatMap((section) => section.items)}
        />
      )}
      {sections.map(({ aisle, items }) => (
        <Fragment key={aisle}>
          <SectionHeader title={AISLE_LABELS[aisle]} />
          <ListCard>
            {items.map((item) => (
              <ItemRow key={item.ingredient.id} item={item} onPress={() => toggleItem(item)} />
            ))}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}

export function ShoppingListScreen(): ReactNode {
  return <PlanGate>{(path) => <ShoppingList path={path} />}</PlanGate>;
}
