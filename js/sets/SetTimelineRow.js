import {compact, isNotNil} from 'es-toolkit';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {ReactionBadge} from '../allergies/ReactionNotices';
import {Card} from '../components/Card';
import {useIsLargeText} from '../components/Screen';
import {Text} from '../components/Text';
import {formatShortDate} from '../domain/dates';
import {formatLift, formatTint} from '../domain/formatLift';
import {getSetTitle, getVisitLabel} from '../domain/setSummary';
import {areMapsEqual} from '../lashMap/compareMaps';
import {formatMapSummary} from '../lashMap/formatMapSummary';
import {LashMapView} from '../lashMap/LashMapView';
import {PhotoThumbnail} from '../photos/PhotoThumbnail';
import {strings} from '../strings';
import {SPACING} from '../theme';
import {joinDetails} from './joinDetails';

const PHOTO_SIZE = 44;

/**
 * An earlier set in a client's timeline.
 *
 * @param {object} props
 * @param {import('../Types').LashSet} props.lashSet
 * @param {import('../Types').LashSet} [props.previousSet] The set before `lashSet`, whose map it is compared with.
 * @param {import('../Types').Photo[]} props.photos
 * @param {string} props.today
 * @param {(lashSetId: string) => void} props.onOpen
 */
export const SetTimelineRow = memo(function SetTimelineRow({lashSet, previousSet, photos, today, onOpen}) {
  const {date, map, lift, tint, retentionPercent, reactionDetails} = lashSet;
  const isLargeText = useIsLargeText();
  const title = getSetTitle(lashSet);
  const recipe = compact([formatMapSummary(map), lift && formatLift(lift)]).join('\n');
  const isMapChanged = Boolean(map && previousSet?.map) && !areMapsEqual(map, previousSet.map);
  const caption = joinDetails([
    formatShortDate(date, today),
    recipe && title,
    getVisitLabel(lashSet),
    isNotNil(retentionPercent) && strings.sets.formatRetention(retentionPercent),
  ]);
  return (
    <Card onPress={() => onOpen(lashSet.id)} style={[styles.row, isLargeText && styles.wrappedRow]}>
      <View style={isLargeText ? styles.fullWidthText : styles.text}>
        <Text variant="caption" color="onSurfaceVariant">
          {caption}
        </Text>
        <Text variant="bodyStrong">{recipe || title}</Text>
        {tint && (
          <Text variant="caption" color="onSurfaceVariant">
            {formatTint(tint)}
          </Text>
        )}
        <View style={styles.marks}>
          {reactionDetails && <ReactionBadge />}
          {isMapChanged && (
            <Text variant="label" color="primary">
              {strings.sets.mapChanged}
            </Text>
          )}
        </View>
      </View>
      {map && (
        <View style={styles.map}>
          <LashMapView map={map} variant="thumbnail" />
        </View>
      )}
      {photos.length > 0 && <PhotoThumbnail photo={photos[0]} size={PHOTO_SIZE} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 66,
    paddingVertical: SPACING.sm,
    paddingRight: SPACING.md,
  },
  wrappedRow: {flexWrap: 'wrap'},
  text: {flex: 1},
  fullWidthText: {width: '100%'},
  marks: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm, marginTop: 2},
  map: {width: '26%', maxWidth: 160},
});
