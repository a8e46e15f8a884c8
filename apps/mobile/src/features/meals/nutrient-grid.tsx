import type { Nutrients } from '@pcos/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../format/formatter';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useHasLargeText } from '../../ui/use-has-large-text';
import { describeTotal, NUTRIENT_LABELS, type TotalDescription } from './describe-meal';
import { useVisibleNutrientKeys } from './use-visible-nutrient-keys';

function NutrientCell(props: { label: string; total: TotalDescription | null }): ReactNode {
  const { label, total } = props;
  const hasLargeText = useHasLargeText();
  const prefix = total?.isLowerBound ? 'at least ' : '';
  const amountText = total?.amountText ?? 'Unknown';
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${prefix}${amountText}`}
      style={[styles.cell, hasLargeText ? styles.wideCell : styles.narrowCell]}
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
  // Keeps the amounts of a row level when only some have "at least" above them.
  narrowCell: { width: '33.3%', justifyContent: 'flex-end' },
  wideCell: { width: '50%' },
});
