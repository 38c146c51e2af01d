import {StyleSheet, View} from 'react-native';
import {strings} from '../strings';
import {SPACING} from '../theme';
import {areEyesEqual} from './compareMaps';
import {describeLayers} from './formatMapSummary';
import {listSections} from './geometry/sections';
import {EyeCard} from './partials/EyeCard';
import {EYES} from './zones';

function DetailEye({map, eye, title, isMirrored, style}) {
  const sections = listSections(map.zones, eye, 'detail').map(strings.lashMap.describeSection);
  return (
    <View accessible role="img" aria-label={[title, ...sections, ...describeLayers(map)].join('. ')} style={style}>
      <EyeCard map={map} eye={eye} title={title} variant="detail" isMirrored={isMirrored} />
    </View>
  );
}

/**
 * A read-only map with large labels, at the width of the parent. Stacked eyes that are equal are shown as one.
 *
 * @param {object} props
 * @param {import('./zones').LashMap} props.map
 * @param {boolean} [props.isMirrored] The view from behind: closed lids, with the client's left eye on the left.
 * @param {boolean} [props.isSideBySide] Shows both eyes in a row.
 */
export function MapDetailView({map, isMirrored = false, isSideBySide = false}) {
  const eyes = isMirrored ? [...EYES].reverse() : EYES;
  if (!isSideBySide && areEyesEqual(map)) {
    // The second eye runs from inner on the left to outer on the right, the order in which lengths are written.
    return <DetailEye map={map} eye={eyes[1]} title={strings.lashMap.bothEyes} isMirrored={isMirrored} />;
  }
  return (
    <View style={isSideBySide ? styles.row : styles.column}>
      {eyes.map(eye => (
        <DetailEye
          key={eye}
          map={map}
          eye={eye}
          title={strings.lashMap.eyeNames[eye]}
          isMirrored={isMirrored}
          style={isSideBySide && styles.rowEye}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {gap: SPACING.sm},
  row: {flexDirection: 'row', gap: SPACING.md},
  rowEye: {flex: 1},
});
