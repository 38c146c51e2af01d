import {memo, useRef, useState} from 'react';
import Svg from 'react-native-svg';
import {strings} from '../../../strings';
import {useMapColors} from '../../../theme';
import {getViewBox} from '../../geometry/canvas';
import {createLineShape} from '../../geometry/strokeShapes';
import {renderShapes} from '../../partials/renderShapes';
import {clampToCell, createStroke, extendLiveStroke, listLiveStrokePoints, startLiveStroke} from '../strokeEdits';
import {TouchSurface} from './TouchSurface';

const StrokeSegment = memo(({path, strokeStyle}) => {
  const colors = useMapColors();
  return path === '' ? null : renderShapes([createLineShape(path, strokeStyle, colors)]);
});

/**
 * Draws the stroke under the finger. It has its own state and its own SVG, so a move repaints nothing else.
 *
 * @param {object} props
 * @param {import('../../zones').Eye} props.eye
 * @param {number} props.width
 * @param {import('../strokeEdits').StrokeStyle} props.strokeStyle
 * @param {(stroke: import('../../zones').Stroke) => void} props.onStrokeEnd
 */
export function DrawingOverlay({eye, width, strokeStyle, onStrokeEnd}) {
  // Several touch events can arrive between two renders, so the handlers read the stroke from a ref.
  const liveStrokeRef = useRef(null);
  const [liveStroke, setLiveStroke] = useState(null);

  function showLiveStroke(nextLiveStroke) {
    liveStrokeRef.current = nextLiveStroke;
    setLiveStroke(nextLiveStroke);
  }

  function finishStroke() {
    setLiveStroke(null);
    onStrokeEnd(createStroke(listLiveStrokePoints(liveStrokeRef.current), strokeStyle));
  }

  return (
    <TouchSurface
      accessible
      role="img"
      aria-label={strings.lashMap.freehand.canvas[eye]}
      eye={eye}
      width={width}
      onStart={point => showLiveStroke(startLiveStroke(clampToCell(point, eye)))}
      onMove={point => showLiveStroke(extendLiveStroke(liveStrokeRef.current, clampToCell(point, eye)))}
      onEnd={finishStroke}>
      <Svg width="100%" height="100%" viewBox={getViewBox([eye])}>
        {liveStroke && <StrokeSegment path={liveStroke.settledPath} strokeStyle={strokeStyle} />}
        {liveStroke && <StrokeSegment path={liveStroke.tailPath} strokeStyle={strokeStyle} />}
      </Svg>
    </TouchSurface>
  );
}
