import {clamp} from 'es-toolkit';
import {useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {fitContainer} from 'react-native-zoom-toolkit';
import {strings} from '../../strings';
import {RADII, SPACING, useTheme} from '../../theme';
import {useLayoutSize} from '../useLayoutSize';
import {FocusRing, OverlayLabel, ShutterFlash, ThirdsGrid, ZoomPresets} from './ViewfinderOverlays';

/** Frames the preview in `children` at the photo's aspect ratio. A tap focuses and a pinch zooms. */
export function Viewfinder({zoom, maxZoom, photoCount, hint, statusMessage, onZoomChange, onFocus, children}) {
  const {colors} = useTheme();
  const windowSize = useWindowDimensions();
  const [availableSize, handleLayout] = useLayoutSize();
  const [focusPoint, setFocusPoint] = useState(null);
  const pinchStartZoomRef = useRef(zoom);
  const aspectRatio = windowSize.width > windowSize.height ? 4 / 3 : 3 / 4;
  const {camera} = strings.photos;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('focusTap')
    .onEnd(({x, y}) => {
      setFocusPoint({x, y});
      onFocus({x, y});
    });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .withTestId('zoomPinch')
    .onStart(() => {
      pinchStartZoomRef.current = zoom;
    })
    .onUpdate(({scale}) => onZoomChange(clamp(pinchStartZoomRef.current * scale, 1, maxZoom)));

  return (
    <View style={styles.container} onLayout={handleLayout}>
      <View style={[styles.frame, fitContainer(aspectRatio, availableSize), {backgroundColor: colors.surface}]}>
        {children}
        <GestureDetector gesture={Gesture.Race(pinch, tap)}>
          <View accessible role="img" aria-label={camera.preview} style={StyleSheet.absoluteFill}>
            <ThirdsGrid />
            {focusPoint && <FocusRing point={focusPoint} />}
            <ShutterFlash key={photoCount} />
          </View>
        </GestureDetector>
        {(statusMessage || !focusPoint) && <OverlayLabel text={statusMessage ?? hint} />}
        <ZoomPresets zoom={zoom} maxZoom={maxZoom} onChange={onZoomChange} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center', justifyContent: 'center', marginTop: SPACING.sm},
  frame: {position: 'absolute', borderRadius: RADII.sheet, overflow: 'hidden'},
});
