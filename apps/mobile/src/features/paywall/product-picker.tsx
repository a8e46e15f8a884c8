import type { ProductId } from '@pcos/core';
import { partition } from 'es-toolkit';
import { useState, type ReactNode } from 'react';
import type { StoreProduct } from '../../services/billing';
import { TextButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { ProductOption } from './product-option';

interface ProductPickerProps {
  products: StoreProduct[];
  selectedId: ProductId;
  onSelect: (productId: ProductId) => void;
  isPartnerPassProminent: boolean;
}

export function ProductPicker(props: ProductPickerProps): ReactNode {
  const { products, selectedId, onSelect, isPartnerPassProminent } = props;
  const [isExpanded, setIsExpanded] = useState(isPartnerPassProminent);
  const [partnerPasses, premiumProducts] = partition(products, ({ id }) => id === 'partner_pass');
  const isCollapsed = !isExpanded && partnerPasses.length > 0 && premiumProducts.length > 0;

  function selectPartnerPass(): void {
    setIsExpanded(true);
    onSelect('partner_pass');
  }

  return (
    <Column>
      <Column gap="sm" role="radiogroup" aria-label="Plans">
        {(isCollapsed ? premiumProducts : products).map((product) => (
          <ProductOption
            key={product.id}
            product={product}
            isSelected={product.id === selectedId}
            onSelect={() => onSelect(product.id)}
          />
        ))}
      </Column>
      {isCollapsed && <TextButton label="Only want Partner Pass?" onPress={selectPartnerPass} />}
    </Column>
  );
}
