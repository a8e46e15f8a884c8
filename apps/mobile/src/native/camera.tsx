import { Camera as ExpoCamera, CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, ViewfinderProps } from '../services/camera';
import { mapCameraPermission } from './camera-permission';

// Below 1 Android's picker re-encodes the photo, so the compressor never returns a HEIC original.
const SOURCE_QUALITY = 0.9;

function Viewfinder({ ref, onReady, onError }: ViewfinderProps): ReactNode {
  const cameraView = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (cameraView.current === null) throw new Error('Cannot take a photo: no mounted camera');
      return (await cameraView.current.takePictureAsync({ quality: SOURCE_QUALITY })).uri;
    },
  }));
  return (
    <CameraView
      ref={cameraView}
      facing="back"
      style={StyleSheet.absoluteFill}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera: Camera = {
  getPermission: async () => mapCameraPermission(await ExpoCamera.getCameraPermissionsAsync()),
  requestPermission: async () =>
    mapCameraPermission(await ExpoCamera.requestCameraPermissionsAsync()),
  Viewfinder,
  async pickLibraryPhoto() {
    const result = await launchImageLibraryAsync({ mediaTypes: 'images', quality: SOURCE_QUALITY });
    return result.assets?.[0]?.uri ?? null;
  },
};
