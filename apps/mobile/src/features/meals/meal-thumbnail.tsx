import type { Meal } from '@pcos/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Tile } from '../../ui/tile';
import { RADII, SIZES } from '../../ui/tokens';
import { getFoodIllustration } from './food-illustration';
import { useMealPhoto } from './use-meal-photo';

export function MealThumbnail({ meal }: { meal: Meal }): ReactNode {
  const { uri, reload } = useMealPhoto(meal);
  if (uri === null) {
    return <Tile tone="meal" illustration={getFoodIllustration(meal.items[0]?.name)} />;
  }
  return (
    <Image
      source={{ uri }}
      recyclingKey={meal.id}
      cachePolicy="memory"
      onError={reload}
      style={styles.photo}
      accessibilityLabel=""
      aria-hidden
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: SIZES.touchTarget, height: SIZES.touchTarget, borderRadius: RADII.tile },
});
