import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../components/Card';
import {Text} from '../components/Text';
import {formatShortDate} from '../domain/dates';
import {getSetTitle, getVisitTypeLabel} from '../domain/setSummary';
import {LashMapView} from '../lashMap/LashMapView';
import {PhotoThumbnail} from '../photos/PhotoThumbnail';
import {SPACING} from '../theme';
import {joinDetails} from './joinDetails';

/** @import {LashSet, Photo} from '../Types' */

const PHOTO_SIZE = 48;

/**
 * An earlier set in a client's timeline: date, style, map and first photo.
 *
 * @param {{lashSet: LashSet, photos: Photo[], today: string, onOpen: (lashSetId: string) => void}} props
 */
export const SetTimelineRow = memo(function SetTimelineRow({lashSet, photos, today, onOpen}) {
  return (
    <Card onPress={() => onOpen(lashSet.id)} style={styles.row}>
      <View style={styles.text}>
        <Text variant="caption" color="onSurfaceVariant">
          {joinDetails([formatShortDate(lashSet.date, today), getVisitTypeLabel(lashSet.visitType)])}
        </Text>
        <Text variant="rowTitle" numberOfLines={2}>
          {getSetTitle(lashSet)}
        </Text>
      </View>
      {lashSet.map && (
        <View style={styles.map}>
          <LashMapView map={lashSet.map} variant="thumbnail" />
        </View>
      )}
      {photos.length > 0 && <PhotoThumbnail photo={photos[0]} size={PHOTO_SIZE} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 66, paddingVertical: SPACING.sm},
  text: {flex: 1},
  map: {width: '38%', maxWidth: 160},
});
