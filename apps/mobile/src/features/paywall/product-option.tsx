import type { ReactNode } from 'react';
import { formatCount } from '../../format/format-count';
import type { StoreProduct } from '../../services/billing';
import { Badge } from '../../ui/badge';
import { CheckMark } from '../../ui/check-mark';
import { ChoiceFrame } from '../../ui/choice-card';
import { Column, Row } from '../../ui/layout';
import { SplitRow } from '../../ui/split-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { describeBilling, describePrice, PRODUCT_TITLES } from './describe-product';

interface ProductOptionProps {
  product: StoreProduct;
  isSelected: boolean;
  onSelect: () => void;
}

export function ProductOption({ product, isSelected, onSelect }: ProductOptionProps): ReactNode {
  const title = PRODUCT_TITLES[product.id];
  const { trialDayCount } = product;
  const trial = trialDayCount === null ? null : `${formatCount(trialDayCount, 'day')} free`;
  return (
    <ChoiceFrame
      role="radio"
      label={[title, describePrice(product), trial].filter(Boolean).join(', ')}
      isSelected={isSelected}
      onPress={onSelect}
    >
      <Row gap="md" style={{ paddingVertical: SPACING.sm }}>
        <CheckMark isChecked={isSelected} />
        <Column isFlexible>
          <SplitRow trailing={<Text variant="section">{product.displayPrice}</Text>}>
            <Row isWrapping style={{ rowGap: SPACING.xxs }}>
              <Text variant="bodyStrong">{title}</Text>
              {trial !== null && <Badge label={trial} />}
            </Row>
            <Text variant="caption" color="textMuted">
              {describeBilling(product)}
            </Text>
          </SplitRow>
        </Column>
      </Row>
    </ChoiceFrame>
  );
}
