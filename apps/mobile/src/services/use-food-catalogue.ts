import type { FoodCatalogue } from '@pcos/foods/without-data';
import { useServices } from './services-context';

export function useFoodCatalogue(): FoodCatalogue {
  return useServices().getFoodCatalogue();
}
