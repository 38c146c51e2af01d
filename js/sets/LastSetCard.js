import {StyleSheet, View} from 'react-native';
import {Badge} from '../components/Badge';
import {Card} from '../components/Card';
import {Text} from '../components/Text';
import {formatAge, formatShortDate} from '../domain/dates';
import {getSetTitle, getSetTypeLabel, getVisitTypeLabel} from '../domain/setSummary';
import {formatMapSummary} from '../lashMap/formatMapSummary';
import {LashMapView} from '../lashMap/LashMapView';
import {PhotoThumbnail} from '../photos/PhotoThumbnail';
import {strings} from '../strings';
import {SPACING} from '../theme';
import {joinDetails} from './joinDetails';
import {formatFieldValue, LASH_SET_FIELDS} from './lashSetFields';

/** @import {LashSet, Photo} from '../Types' */

const VISIBLE_PHOTO_COUNT = 2;
const PHOTO_SIZE = 56;

function formatHeading(date, today) {
  return joinDetails([strings.sets.lastSet, formatAge(date, today), date !== today && formatShortDate(date, today)]);
}

/**
 * The first entry of a client's timeline, with what is needed before an infill.
 *
 * @param {{lashSet: LashSet, photos: Photo[], today: string, onOpen: (lashSetId: string) => void}} props
 */
export function LastSetCard({lashSet, photos, today, onOpen}) {
  const {date, type, visitType, map, glue, durationMin} = lashSet;
  const mapSummary = map ? formatMapSummary(map) : strings.sets.noMap;
  const details = joinDetails([glue, durationMin > 0 && formatFieldValue(LASH_SET_FIELDS.durationMin, durationMin)]);
  const hiddenPhotoCount = photos.length - VISIBLE_PHOTO_COUNT;
  return (
    <Card onPress={() => onOpen(lashSet.id)} style={styles.card}>
      <View>
        <Text variant="label" color="primary">
          {formatHeading(date, today)}
        </Text>
        <View style={styles.titleRow}>
          <Text variant="cardTitle" numberOfLines={2} style={styles.title}>
            {getSetTitle(lashSet)}
          </Text>
          <Badge label={getSetTypeLabel(type)} />
          {visitType && <Badge label={getVisitTypeLabel(visitType)} />}
        </View>
      </View>
      {map && <LashMapView map={map} variant="card" />}
      <View style={styles.footer}>
        <View style={styles.summary}>
          {mapSummary && (
            <Text variant="bodyStrong" color={map ? 'onSurface' : 'onSurfaceVariant'}>
              {mapSummary}
            </Text>
          )}
          {details !== '' && (
            <Text variant="caption" color="onSurfaceVariant" numberOfLines={2}>
              {details}
            </Text>
          )}
        </View>
        {photos.slice(0, VISIBLE_PHOTO_COUNT).map(photo => (
          <PhotoThumbnail key={photo.id} photo={photo} size={PHOTO_SIZE} />
        ))}
        {hiddenPhotoCount > 0 && (
          <View style={styles.hiddenPhotoCount}>
            <Badge label={`+${hiddenPhotoCount}`} />
          </View>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  titleRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
  title: {flexGrow: 1, flexBasis: 110},
  footer: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  summary: {flex: 1},
  hiddenPhotoCount: {position: 'absolute', top: -SPACING.xs, right: -SPACING.sm},
});
