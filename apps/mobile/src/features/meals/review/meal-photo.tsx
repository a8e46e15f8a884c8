import type { PhotoPoint } from '@pcos/core';
import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../../ui/button';
import { Chip, ChipScroller } from '../../../ui/chip';
import { Illustration } from '../../../ui/illustration';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStylesHook } from '../../../ui/theme';
import { RADII, SIZES, SPACING } from '../../../ui/tokens';
import { useHasLargeText } from '../../../ui/use-has-large-text';
import { getFoodIllustration } from '../food-illustration';
import { useMealPhoto } from '../use-meal-photo';
import { TappablePhoto } from './tappable-photo';
import { useIdentifyRegion } from './use-identify-region';
import type { MealDraft } from './use-meal-draft';

/** The alternative to tapping a point, for screen readers and switch control. */
const PHOTO_AREAS: { label: string; point: PhotoPoint }[] = [
  { label: 'Centre', point: { x: 0.5, y: 0.5 } },
  { label: 'Top left', point: { x: 0.3, y: 0.3 } },
  { label: 'Top right', point: { x: 0.7, y: 0.3 } },
  { label: 'Bottom left', point: { x: 0.3, y: 0.7 } },
  { label: 'Bottom right', point: { x: 0.7, y: 0.7 } },
];

/** Lies on the photo, or under it when large text would cover the food. */
function EstimateCaption(): ReactNode {
  const styles = useStyles();
  return (
    <View style={useHasLargeText() ? styles.captionBelow : styles.captionOverlay}>
      <Text variant="captionStrong" isCentered>
        Your photo · figures are estimates
      </Text>
    </View>
  );
}

interface RegionHintProps {
  isCropped: boolean;
  onSelect: (point: PhotoPoint) => void;
}

function RegionHint({ isCropped, onSelect }: RegionHintProps): ReactNode {
  return (
    <>
      <Text variant="caption" color="textMuted" isCentered>
        {isCropped ? 'Missed something? Tap it in the photo.' : 'Tap a food, or choose an area.'}
      </Text>
      {!isCropped && (
        <ChipScroller>
          {PHOTO_AREAS.map(({ label, point }) => (
            <Chip
              key={label}
              label={label}
              accessibilityLabel={`Add the food at the ${label.toLowerCase()}`}
              onPress={() => onSelect(point)}
            />
          ))}
        </ChipScroller>
      )}
    </>
  );
}

function PhotoSubstitute(props: { foodName?: string; isPhotoMissing: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Column align="center" justify="center" gap="xs" style={[styles.frame, styles.substitute]}>
      <Illustration source={getFoodIllustration(props.foodName)} size={72} />
      {props.isPhotoMissing && (
        <Text variant="caption" isCentered>
          This photo isn't on this phone yet
        </Text>
      )}
    </Column>
  );
}

interface MealPhotoProps {
  draft: MealDraft;
  isAnalysing: boolean;
  /** Whether the server holds the photo, and so can identify a region of it. */
  isAnalysed: boolean;
  onSearch: () => void;
}

export function MealPhoto({ draft, isAnalysing, isAnalysed, onSearch }: MealPhotoProps): ReactNode {
  const styles = useStyles();
  const { uri, isLoading, reload } = useMealPhoto(draft.editedMeal);
  const { isIdentifying, identifyPoint } = useIdentifyRegion(draft, onSearch);
  const [isCropped, setIsCropped] = useState(true);
  if (uri === null) {
    const isPhotoMissing = draft.editedMeal.hasPhoto && !isLoading;
    return <PhotoSubstitute foodName={draft.items[0]?.name} isPhotoMissing={isPhotoMissing} />;
  }

  const canIdentify = isAnalysed && !draft.isFull;
  return (
    <Column gap="sm">
      <View>
        <View style={[styles.frame, styles.photoFrame]}>
          <TappablePhoto
            uri={uri}
            isCropped={isCropped}
            isBusy={isAnalysing || isIdentifying}
            onTap={canIdentify ? identifyPoint : null}
            onError={reload}
          />
          <IconButton
            label={isCropped ? 'Show the whole photo and its areas' : 'Make the photo smaller'}
            icon={isCropped ? Maximize : Minimize}
            backgroundColor="surface"
            onPress={() => setIsCropped(!isCropped)}
            style={styles.resizeButton}
          />
        </View>
        {draft.items.length > 0 && <EstimateCaption />}
      </View>
      {canIdentify && <RegionHint isCropped={isCropped} onSelect={identifyPoint} />}
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { overflow: 'hidden', borderRadius: RADII.card, backgroundColor: colors.mealContainer },
  photoFrame: { borderWidth: SIZES.border, borderColor: colors.outline },
  substitute: { padding: SPACING.xl },
  captionBelow: { marginTop: SPACING.sm },
  captionOverlay: {
    position: 'absolute',
    left: SPACING.md,
    bottom: SPACING.md,
    maxWidth: '90%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  resizeButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
}));
