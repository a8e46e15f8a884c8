export { RecipeScreen as default } from '../../../../features/library';
