import type { SearchIndex } from './search-index';
import type { FoodTable } from './table-format';

/** The content of `generated/food_data.json`. Android allows no hyphen in that file's name. */
export interface FoodData {
  table: FoodTable;
  curatedIndex: SearchIndex;
  usdaIndex: SearchIndex;
}
