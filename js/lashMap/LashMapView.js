import {compact} from 'es-toolkit';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {strings} from '../strings';
import {RADII, useMapColors} from '../theme';
import {formatLayerSummary, formatMapSummary} from './formatMapSummary';
import {CANVAS_HEIGHT, CANVAS_WIDTH, getViewBox} from './geometry/canvas';
import {createMapShapes} from './geometry/mapShapes';
import {CornerLabel} from './partials/CornerLabel';
import {renderShapes} from './partials/renderShapes';
import {EMPTY_MAP, EYES} from './zones';

/**
 * Both eyes side by side, at the width of the parent. A card shows the lengths, and a thumbnail shows no text.
 *
 * @type {import('react').FC<{map: import('./zones').LashMap | null, variant: 'card' | 'thumbnail'}>}
 */
export const LashMapView = memo(({map, variant}) => {
  const colors = useMapColors();
  const summaries = compact([formatMapSummary(map), formatLayerSummary(map)]);
  const isCard = variant === 'card';
  return (
    <View
      accessible
      role="img"
      aria-label={strings.lashMap.describeMap(summaries.join(' · '))}
      style={[styles.canvas, {backgroundColor: colors.background}]}>
      <Svg aria-hidden width="100%" height="100%" viewBox={getViewBox(EYES)} style={StyleSheet.absoluteFill}>
        {renderShapes(createMapShapes(map ?? EMPTY_MAP, {variant, colors}))}
      </Svg>
      {isCard && <CornerLabel corner="bottomLeft" text={strings.lashMap.eyeInitials.R} />}
      {isCard && <CornerLabel corner="bottomRight" text={strings.lashMap.eyeInitials.L} />}
    </View>
  );
});

const styles = StyleSheet.create({
  canvas: {width: '100%', aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT, borderRadius: RADII.photo, overflow: 'hidden'},
});
