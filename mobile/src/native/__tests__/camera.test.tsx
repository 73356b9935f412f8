import { fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { camera } from '../files/camera';

jest.mock('../files/encodePhoto', () => ({
  encodePhoto: async (uri) => ({ uri: `${uri}.jpg` }),
}));

function renderViewfinder() {
  const props = { ref: createRef(), isTorchOn: true, onReady: jest.fn(), onError: jest.fn() };
  render(<camera.Viewfinder {...props} />);
  return props;
}

it('shows the back camera with the torch setting', () => {
  renderViewfinder();

  expect(screen.root.props).toMatchObject({ facing: 'back', enableTorch: true });
});

it.each([
  ['cameraReady', 'onReady'],
  ['mountError', 'onError'],
])('reports %s through %s', (eventName, propName) => {
  const props = renderViewfinder();

  fireEvent(screen.root, eventName, { nativeEvent: {} });

  expect(props[propName]).toHaveBeenCalledTimes(1);
});

it('converts the captured picture', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue({ uri: 'file:///raw' });
  const { ref } = renderViewfinder();

  expect(await ref.current.capturePhoto()).toEqual({ uri: 'file:///raw.jpg' });
});
