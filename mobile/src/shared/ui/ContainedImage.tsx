import { type ReactNode, useState } from 'react';
import {
  Image,
  type ImageProps,
  type ImageSize,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';

import { IMAGE_BACKGROUND_COLOR } from '../theme/palette';

type ContainedImageProps = Pick<ImageProps, 'source' | 'alt' | 'resizeMethod'> &
  Pick<ViewProps, 'style'>;

function getContainedSize(image: ImageSize, frame: ImageSize): ImageSize {
  const scale = Math.min(frame.width / image.width, frame.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

/** An image scaled to fit its frame, with a white background behind the image only. */
export function ContainedImage({ style, ...imageProps }: ContainedImageProps): ReactNode {
  const [frameSize, setFrameSize] = useState<ImageSize>();
  const [imageSize, setImageSize] = useState<ImageSize>();

  return (
    <View
      style={[styles.frame, style]}
      onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}
    >
      {imageSize && frameSize && (
        <View style={[styles.background, getContainedSize(imageSize, frameSize)]} />
      )}
      <Image
        {...imageProps}
        resizeMode="contain"
        onLoad={({ nativeEvent }) => setImageSize(nativeEvent.source)}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  background: { backgroundColor: IMAGE_BACKGROUND_COLOR },
});
