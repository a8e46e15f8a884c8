import type { ShareField } from '@pcos/core';
import type { ReactNode } from 'react';
import { Card, Divider } from '../../ui/card';
import { Overline } from '../../ui/headers';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Tile } from '../../ui/tile';
import { useHasLargeText } from '../../ui/use-has-large-text';
import { SHARE_FIELD_LABELS } from './share-field-labels';

interface FieldCardProps {
  field: ShareField;
  headline: string;
  detail?: string;
  rows?: { label: string; trailing: ReactNode }[];
}

export function FieldCard({ field, headline, detail, rows = [] }: FieldCardProps): ReactNode {
  const { title, icon, tone } = SHARE_FIELD_LABELS[field];
  const hasLargeText = useHasLargeText();
  return (
    <Card>
      <Row gap="md">
        {!hasLargeText && <Tile tone={tone} icon={icon} />}
        <Column isFlexible gap="xxs">
          <Overline>{title}</Overline>
          <Text variant="headline">{headline}</Text>
          {detail !== undefined && (
            <Text variant="caption" color="textMuted">
              {detail}
            </Text>
          )}
        </Column>
      </Row>
      {rows.length > 0 && <Divider />}
      {rows.map(({ label, trailing }) => (
        <Row key={label} justify="space-between" isWrapping accessible>
          <Text>{label}</Text>
          {trailing}
        </Row>
      ))}
    </Card>
  );
}
