import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createJpegFile } from './files';
import { createFakePermission } from './permission';

function Viewfinder({ ref, onReady }) {
  const reportReady = useEffectEvent(onReady);
  useEffect(() => void reportReady(), []);
  useImperativeHandle(ref, () => ({ capturePhoto: async () => createJpegFile() }));

  return <View testID="viewfinder" />;
}

export function createFakeCamera(permissionState?) {
  return { permission: createFakePermission(permissionState), Viewfinder };
}
