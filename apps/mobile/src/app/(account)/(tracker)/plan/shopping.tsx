export { ShoppingListScreen as default } from '../../../../features/path';
