import type { IllustrationName } from '@pcos/core';
import type { ReactNode } from 'react';
import { Tile } from '../../ui/tile';
import { CONTENT_ARTWORK } from '../library';

export function ContentTile({ illustration }: { illustration: IllustrationName }): ReactNode {
  return <Tile {...CONTENT_ARTWORK[illustration]} />;
}
