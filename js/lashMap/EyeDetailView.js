import {View} from 'react-native';
import {strings} from '../strings';
import {EyeCard} from './partials/EyeCard';
import {describeZone, listZoneIds} from './zones';

/**
 * One read-only eye with large labels, at the width of the parent.
 *
 * @param {object} props
 * @param {import('./zones').LashMap} props.map
 * @param {import('./zones').Eye} props.eye
 * @param {boolean} [props.isRotated] Rotates the eye 180° and keeps its labels upright.
 */
export function EyeDetailView({map, eye, isRotated}) {
  const zoneDescriptions = listZoneIds([eye]).map(zoneId => describeZone(map.zones, zoneId));
  return (
    <View accessible role="img" aria-label={zoneDescriptions.join('. ')}>
      <EyeCard map={map} eye={eye} title={strings.lashMap.eyeNames[eye]} variant="detail" isMirrored={isRotated} />
    </View>
  );
}
