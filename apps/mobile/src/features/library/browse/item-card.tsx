import { compact } from 'es-toolkit';
import Lock from 'lucide-react-native/icons/lock';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSettings } from '../../../account/settings-context';
import { Icon } from '../../../ui/icon';
import { Illustration } from '../../../ui/illustration';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { createStylesHook, useColors } from '../../../ui/theme';
import { RADII, REDUCED_FONT_SCALE, SIZES, SPACING } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { CONTENT_ARTWORK } from '../content-artwork';
import { describeItem, LEVEL_LABELS } from '../describe-content';
import { FavouriteButton } from '../favourite-button';
import { openContent, type LibraryItem } from '../open-content';

const ARTWORK_HEIGHT = 124;
const ILLUSTRATION_SIZE = 76;
const LOCK_SIZE = 12;

interface ItemCardProps {
  item: LibraryItem;
  isLocked: boolean;
}

interface CornerBadge {
  text: string;
  accessibilityLabel: string;
}

function useCornerBadge({ item, isLocked }: ItemCardProps): CornerBadge | null {
  const { hideMealScore } = useSettings();
  if (isLocked) {
    return { text: item.kind === 'lesson' ? 'Path' : 'Premium', accessibilityLabel: 'Locked' };
  }
  if (item.kind === 'routine') {
    return { text: LEVEL_LABELS[item.level], accessibilityLabel: LEVEL_LABELS[item.level] };
  }
  if (item.kind === 'lesson' || hideMealScore) return null;
  return { text: String(item.score), accessibilityLabel: `Meal score ${item.score}` };
}

export const ItemCard = memo(function ItemCard({ item, isLocked }: ItemCardProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const badge = useCornerBadge({ item, isLocked });
  const { illustration, tone } = CONTENT_ARTWORK[item.illustration];
  const caption = describeItem(item);
  return (
    <View style={styles.card}>
      <Touchable
        label={compact([item.title, caption, badge?.accessibilityLabel]).join(', ')}
        onPress={() => openContent(item, 'library')}
        style={styles.touchable}
      >
        <View style={[styles.artwork, { backgroundColor: colors[`${tone}Container`] }]}>
          <Illustration source={illustration} size={ILLUSTRATION_SIZE} />
          {badge && (
            <Row gap="xs" style={styles.badge}>
              {isLocked && <Icon source={Lock} color="primary" size={LOCK_SIZE} />}
              <Text
                variant="captionStrong"
                color="primary"
                maxFontSizeMultiplier={REDUCED_FONT_SCALE}
              >
                {badge.text}
              </Text>
            </Row>
          )}
        </View>
        <Column gap="xxs" style={styles.text}>
          <Text variant="bodyStrong">{item.title}</Text>
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
        </Column>
      </Touchable>
      <FavouriteButton item={item} tone={tone} style={styles.favourite} />
    </View>
  );
});

const useStyles = createStylesHook((colors) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: SIZES.border,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  touchable: { flexGrow: 1, justifyContent: 'flex-start' },
  artwork: {
    height: ARTWORK_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: SPACING.xl,
  },
  badge: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
  text: { padding: SPACING.md },
  favourite: { position: 'absolute', top: 0, right: 0 },
}));
