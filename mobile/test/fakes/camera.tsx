import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import { createJpegFile } from './files';
import { createFakePermission } from './permission';

/** Its viewfinder has the test id `viewfinder`. With `hasMountError`, it fails to start. */
export function createFakeCamera({ hasMountError = false, ...permissionState } = {}) {
  const capturePhoto = jest.fn(async () => createJpegFile());

  function Viewfinder({ ref, isTorchOn, onReady, onError }) {
    const reportMount = useEffectEvent(hasMountError ? onError : onReady);
    useEffect(() => void reportMount(), []);
    useImperativeHandle(ref, () => ({ capturePhoto }));

    return <View testID="viewfinder" isTorchOn={isTorchOn} />;
  }

  return { permission: createFakePermission(permissionState), Viewfinder, capturePhoto };
}
