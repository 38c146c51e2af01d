import {Image, PixelRatio, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useLayoutSize} from '../useLayoutSize';
import {useZoomGesture} from '../useZoomGesture';
import {getFittedSize} from '../zoomGeometry';

/** Fills its parent with an image of `pixelSize`, fitted and zoomable. */
export function ZoomableImage({uri, pixelSize, label, resizeMode = 'contain', isZoomed, onZoomChange}) {
  const [frameSize, handleLayout] = useLayoutSize();
  const fittedSize = getFittedSize(pixelSize, frameSize, resizeMode);
  const {gesture, animatedStyle} = useZoomGesture({
    layout: {fittedSize, frameSize},
    canPan: isZoomed || resizeMode === 'cover',
    isZoomed,
    onZoomChange,
  });

  // A file is decoded at its view's size. The view therefore has the file's size, and a transform fits it to the frame.
  const width = pixelSize.width / PixelRatio.get();
  const height = pixelSize.height / PixelRatio.get();
  const imageStyle = {width, height, transform: [{scale: fittedSize.width / width}]};

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={label} style={styles.frame} onLayout={handleLayout}>
        <Animated.View style={animatedStyle}>
          <Image source={{uri}} fadeDuration={0} style={imageStyle} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: {position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
