import { type ReactNode, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const MAX_SCALE = 6;
const INITIAL_VIEW = { scale: 1, x: 0, y: 0 };

interface ZoomableImageProps {
  uri: string;
  label: string;
}

/** Pinch zooms, drag pans, and a double tap zooms in or resets. */
export function ZoomableImage({ uri, label }: ZoomableImageProps): ReactNode {
  const [{ scale, x, y }, setView] = useState(INITIAL_VIEW);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) =>
    setView((view) => {
      const nextScale = Math.min(view.scale * scaleChange, MAX_SCALE);
      return nextScale <= 1 ? INITIAL_VIEW : { ...view, scale: nextScale };
    }),
  );
  const pan = Gesture.Pan()
    .enabled(scale > 1)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setView((view) => ({
        ...view,
        x: view.x + changeX / view.scale,
        y: view.y + changeY / view.scale,
      })),
    );
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => setView({ ...INITIAL_VIEW, scale: scale > 1 ? 1 : 2.5 }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View style={styles.viewport}>
        <Image
          source={{ uri }}
          alt={label}
          resizeMode="contain"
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
