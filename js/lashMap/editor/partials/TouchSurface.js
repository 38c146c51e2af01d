import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {CELL_WIDTH, getCellLeft} from '../../geometry/canvas';

/** @typedef {(canvasPoint: import('../../geometry/canvas').Point) => void} PointHandler */

/**
 * Covers the drawing of one eye and reports the first finger on it in canvas coordinates. Other fingers are ignored.
 *
 * @param {object} props Also takes the props of `View`.
 * @param {import('../../zones').Eye} props.eye
 * @param {number} props.width The width of the drawing on the screen.
 * @param {PointHandler} props.onStart
 * @param {PointHandler} props.onMove
 * @param {() => void} [props.onEnd] Also called when the system cancels the touch.
 */
export function TouchSurface({eye, width, onStart, onMove, onEnd, ...viewProps}) {
  const activeTouchRef = useRef(null);

  // On Android, locationX becomes relative to another view when the finger leaves this one, so moves use pageX.
  function getCanvasPoint({pageX, pageY}) {
    const {surfacePageX, surfacePageY} = activeTouchRef.current;
    const scale = CELL_WIDTH / width;
    return {x: getCellLeft(eye) + (pageX - surfacePageX) * scale, y: (pageY - surfacePageY) * scale};
  }

  function findActiveTouch({nativeEvent}) {
    return nativeEvent.changedTouches.find(touch => touch.identifier === activeTouchRef.current?.identifier);
  }

  function handleStart({nativeEvent}) {
    const [touch] = nativeEvent.changedTouches;
    activeTouchRef.current = {
      identifier: touch.identifier,
      surfacePageX: touch.pageX - touch.locationX,
      surfacePageY: touch.pageY - touch.locationY,
    };
    onStart(getCanvasPoint(touch));
  }

  function handleMove(event) {
    const touch = findActiveTouch(event);
    if (touch) {
      onMove(getCanvasPoint(touch));
    }
  }

  function endTouch() {
    if (activeTouchRef.current) {
      activeTouchRef.current = null;
      onEnd?.();
    }
  }

  function handleEnd(event) {
    if (findActiveTouch(event)) {
      endTouch();
    }
  }

  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={handleStart}
      onResponderMove={handleMove}
      onResponderEnd={handleEnd}
      onResponderTerminate={endTouch}
      style={[StyleSheet.absoluteFill, styles.surface]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  // A child is never the target of a touch, so locationX is relative to this view.
  surface: {pointerEvents: 'box-only'},
});
