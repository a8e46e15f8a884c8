import { createFoodCatalogue, parseFoodData } from '@pcos/foods/without-data';
import { once } from 'es-toolkit';
import { File, Paths } from 'expo-file-system';

/** The `expo-asset` plugin in app.json copies this build output into the app's bundle. */
const FILE_NAME = 'food_data.json';

export const getFoodCatalogue = once(() =>
  createFoodCatalogue(parseFoodData(new File(Paths.bundle, FILE_NAME).textSync())),
);
