import type { Nutrients } from '@pcos/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useFormatter } from '../../format/formatter';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { describeTotal, NUTRIENT_LABELS, type TotalDescription } from './describe-meal';
import { useVisibleNutrientKeys } from './use-visible-nutrient-keys';

const MAX_THREE_COLUMN_FONT_SCALE = 1.3;

function NutrientCell(props: { label: string; total: TotalDescription | null }): ReactNode {
  const { label, total } = props;
  const { fontScale } = useWindowDimensions();
  const prefix = total?.isLowerBound ? 'at least ' : '';
  const amountText = total?.amountText ?? 'Unknown';
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${prefix}${amountText}`}
      justify="flex-end"
      style={[styles.cell, { width: fontScale > MAX_THREE_COLUMN_FONT_SCALE ? '50%' : '33.3%' }]}
    >
      {total?.isLowerBound && (
        <Text variant="caption" color="textMuted">
          at least
        </Text>
      )}
      <Text variant={total ? 'headline' : 'body'} color={total ? 'text' : 'textMuted'}>
        {amountText}
      </Text>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Column>
  );
}

/** A card of the totals of `items`, without calories when the user hides them. */
export function NutrientGrid({ items }: { items: readonly Nutrients[] }): ReactNode {
  const formatter = useFormatter();
  const keys = useVisibleNutrientKeys();
  return (
    <Card style={styles.card}>
      <Row isWrapping gap="none" align="stretch">
        {keys.map((key) => (
          <NutrientCell
            key={key}
            label={NUTRIENT_LABELS[key]}
            total={describeTotal(items, key, formatter)}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  cell: { paddingVertical: SPACING.xs },
});
