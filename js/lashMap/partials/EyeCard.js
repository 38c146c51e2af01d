import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {RADII, useTheme} from '../../theme';
import {CELL_ASPECT_RATIO, getViewBox} from '../geometry/canvas';
import {EyeLayers} from './EyeLayers';

/**
 * One eye on a card of the parent's width. The drawing fills the card exactly, so `children` can overlay it.
 *
 * @param {{eye: import('../zones').Eye, children: import('react').ReactNode}} props Also takes the props of `EyeLayers`.
 */
export function EyeCard({eye, children, ...layerProps}) {
  const {colors, dark} = useTheme();
  return (
    <View style={[styles.card, {backgroundColor: colors.mapBackground}]}>
      <Svg aria-hidden width="100%" height="100%" viewBox={getViewBox([eye])} style={StyleSheet.absoluteFill}>
        <EyeLayers eye={eye} {...layerProps} />
      </Svg>
      {!dark && <View style={[StyleSheet.absoluteFill, styles.border, {borderColor: colors.outlineVariant}]} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {width: '100%', aspectRatio: CELL_ASPECT_RATIO, borderRadius: RADII.card, overflow: 'hidden'},
  border: {borderWidth: 1, borderRadius: RADII.card},
});
