import { CameraView, Camera as ExpoCamera } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { encodePhoto } from './encodePhoto';
import type { Camera, ViewfinderProps } from '../../shared/services/files';
import { createPermission } from '../createPermission';

function Viewfinder({ ref, isTorchOn, onReady, onError }: ViewfinderProps): ReactNode {
  const cameraViewRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!cameraViewRef.current) {
        throw new Error('capturePhoto was called after Viewfinder unmounted');
      }
      const { uri } = await cameraViewRef.current.takePictureAsync();
      return encodePhoto(uri);
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      facing="back"
      enableTorch={isTorchOn}
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  permission: createPermission(
    ExpoCamera.getCameraPermissionsAsync,
    ExpoCamera.requestCameraPermissionsAsync,
  ),
  Viewfinder,
};
