export { MealScreen as default } from '../../../../features/meals';
