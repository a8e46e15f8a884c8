import type { Recipe } from '@pcos/core';
import Moon from 'lucide-react-native/icons/moon';
import type { ReactNode } from 'react';
import { ListRow } from '../../../ui/list-row';
import { Tile } from '../../../ui/tile';
import { openContent } from '../../library';

/** A recipe of the next day that must chill overnight. */
export function MakeAheadRow(props: { recipe: Recipe; servingCount: number }): ReactNode {
  const { recipe, servingCount } = props;
  return (
    <ListRow
      title={`Make ahead: ${recipe.title}`}
      subtitle={`For the next day · ${recipe.minutes} min`}
      leading={<Tile tone="luteal" icon={Moon} />}
      onPress={() => openContent(recipe, 'plan', servingCount)}
    />
  );
}
