import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ContainedImage } from './ContainedImage';

const MAX_SCALE = 6;
const INITIAL_TRANSFORM = { scale: 1, x: 0, y: 0 };

interface ZoomableImageProps {
  uri: string;
  label: string;
}

/** Pinch zooms, drag pans, and a double tap zooms in or resets. */
export function ZoomableImage({ uri, label }: ZoomableImageProps): ReactNode {
  const [{ scale, x, y }, setTransform] = useState(INITIAL_TRANSFORM);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    setTransform((transform) => {
      const nextScale = Math.min(transform.scale * scaleChange, MAX_SCALE);
      return nextScale <= 1 ? INITIAL_TRANSFORM : { ...transform, scale: nextScale };
    }),
  );
  const pan = Gesture.Pan()
    .enabled(scale > 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setTransform((transform) => ({
        ...transform,
        x: transform.x + changeX / transform.scale,
        y: transform.y + changeY / transform.scale,
      })),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => setTransform({ ...INITIAL_TRANSFORM, scale: scale > 1 ? 1 : 2.5 }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.viewport}>
        <ContainedImage
          source={{ uri }}
          alt={label}

          resizeMethod="none"
          style={[styles.image, { transform: [{ scale }, { translateX: x }, { translateY: y }] }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
