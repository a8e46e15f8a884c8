import type { PhotoPoint } from '@pcos/core';
import { Image } from 'expo-image';
import { useRef, useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { createStylesHook } from '../../../ui/theme';
import { OPACITY, RADII, SIZES } from '../../../ui/tokens';
import { mapFramePointToPhoto } from './photo-point';

const CROPPED_ASPECT_RATIO = 16 / 10;
const CENTRE: PhotoPoint = { x: 0.5, y: 0.5 };

interface TappablePhotoProps {
  uri: string;
  isCropped: boolean;
  /** Shows a spinner at the last tap, or at the centre. */
  isBusy: boolean;
  /** Receives fractions of the whole photo. `null` ignores taps. */
  onTap: ((point: PhotoPoint) => void) | null;
  onError: () => void;
}

export function TappablePhoto(props: TappablePhotoProps): ReactNode {
  const { uri, isCropped, isBusy, onTap } = props;
  const styles = useStyles();
  const frame = useRef<View>(null);
  const [photoAspectRatio, setPhotoAspectRatio] = useState(CROPPED_ASPECT_RATIO);
  const [marker, setMarker] = useState(CENTRE);

  function handlePress({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    frame.current?.measure((...[, , width, height, left, top]) => {
      const framePoint = { x: (pageX - left) / width, y: (pageY - top) / height };
      setMarker(framePoint);
      onTap?.(mapFramePointToPhoto(framePoint, width / height, photoAspectRatio));
    });
  }

  return (
    <Pressable
      ref={frame}
      accessible={false}
      tabIndex={-1}
      onPress={onTap && !isBusy ? handlePress : undefined}
      style={({ pressed }) => [
        { aspectRatio: isCropped ? CROPPED_ASPECT_RATIO : photoAspectRatio },
        pressed && onTap && { opacity: OPACITY.pressed },
      ]}
    >
      <Image
        accessible
        accessibilityLabel="Your photo of this meal"
        source={{ uri }}
        contentFit="cover"
        cachePolicy="memory"
        onLoad={({ source }) => setPhotoAspectRatio(source.width / source.height)}
        onError={props.onError}
        style={StyleSheet.absoluteFill}
      />
      {isBusy && (
        <View style={[styles.marker, { left: `${marker.x * 100}%`, top: `${marker.y * 100}%` }]}>
          <ActivityIndicator size={SIZES.icon} aria-label="Looking at your photo" />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook((colors) => ({
  marker: {
    position: 'absolute',
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    margin: -SIZES.touchTarget / 2,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
