import {useEffect} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {ANIMATION_DURATION_MS} from '../theme';
import {clampTransform, zoomAroundPoint} from './zoomGeometry';

const IDENTITY_TRANSFORM = {scale: 1, x: 0, y: 0};
const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 24;
const TIMING = {duration: ANIMATION_DURATION_MS};

/**
 * Pinch, double-tap and pan on the UI thread. The zoom is reset when `isZoomed` turns false.
 *
 * @param {object} options
 * @param {{fittedSize: object, frameSize: object}} options.layout
 * @param {boolean} options.canPan When false, a drag goes to the parent's gesture.
 * @param {boolean} options.isZoomed
 * @param {(isZoomed: boolean) => void} options.onZoomChange
 */
export function useZoomGesture({layout, canPan, isZoomed, onZoomChange}) {
  const transform = useSharedValue({...IDENTITY_TRANSFORM});

  useEffect(() => {
    if (!isZoomed) {
      transform.value = withTiming({...IDENTITY_TRANSFORM}, TIMING);
    }
  }, [isZoomed, transform]);

  const pinch = Gesture.Pinch()
    .onChange(({scaleChange, focalX, focalY}) => {
      const scale = transform.value.scale * scaleChange;
      transform.value = zoomAroundPoint(transform.value, scale, {x: focalX, y: focalY}, layout);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, transform.value.scale > 1));

  const pan = Gesture.Pan()
    .enabled(canPan)
    .averageTouches(true)
    .onChange(({changeX, changeY}) => {
      const {scale, x, y} = transform.value;
      transform.value = clampTransform({scale, x: x + changeX, y: y + changeY}, layout);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart(point => {
      if (!isZoomed) {
        transform.value = withTiming(zoomAroundPoint(transform.value, DOUBLE_TAP_SCALE, point, layout), TIMING);
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const animatedStyle = useAnimatedStyle(() => {
    const {scale, x, y} = transform.value;
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return {gesture: Gesture.Simultaneous(pinch, pan, doubleTap), animatedStyle};
}
