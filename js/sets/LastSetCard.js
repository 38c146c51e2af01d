import {isNotNil} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {ReactionBadge} from '../allergies/ReactionNotices';
import {SetWarnings} from '../allergies/SetWarnings';
import {Badge} from '../components/Badge';
import {Card} from '../components/Card';
import {NoteQuote} from '../components/NoteQuote';
import {useIsLargeText, useIsSmallPhone} from '../components/Screen';
import {Text} from '../components/Text';
import {Touchable} from '../components/Touchable';
import {formatShortDate} from '../domain/dates';
import {formatSetAge, getSetTitle, getSetTypeLabel, getVisitLabel, isExtensionSet} from '../domain/setSummary';
import {formatLayerSummary, formatMapSummary} from '../lashMap/formatMapSummary';
import {LashMapView} from '../lashMap/LashMapView';
import {AddPhotoTile} from '../photos/AddPhotoTile';
import {PhotoThumbnail} from '../photos/PhotoThumbnail';
import {strings} from '../strings';
import {SPACING} from '../theme';
import {joinDetails} from './joinDetails';
import {LiftTiles} from './LiftTiles';

const TILE_SIZE = 48;

function Heading({lashSet, today}) {
  const {date, type, reactionDetails} = lashSet;
  const isLargeText = useIsLargeText();
  const visitLabel = getVisitLabel(lashSet);
  return (
    <View>
      <Text variant="label" color="primary">
        {joinDetails([strings.sets.lastSet, formatSetAge(date, today), date < today && formatShortDate(date, today)])}
      </Text>
      <View style={styles.titleRow}>
        <Text variant="cardTitle" numberOfLines={2} style={isLargeText ? styles.fullWidthTitle : styles.title}>
          {getSetTitle(lashSet)}
        </Text>
        {reactionDetails && <ReactionBadge />}
        <Badge label={getSetTypeLabel(type)} />
        {visitLabel && <Badge label={visitLabel} />}
      </View>
    </View>
  );
}

function MapSummary({lashSet}) {
  const {map} = lashSet;
  const mapSummary = formatMapSummary(map);
  if (!map && isExtensionSet(lashSet)) {
    return (
      <Text variant="bodyStrong" color="onSurfaceVariant">
        {strings.sets.noMap}
      </Text>
    );
  }
  return mapSummary && <Text variant="bodyStrong">{mapSummary}</Text>;
}

function Details({lashSet: {map, glue, durationMin, retentionPercent}}) {
  const details = joinDetails([
    formatLayerSummary(map),
    glue,
    durationMin > 0 && strings.sets.formatMinutes(durationMin),
    isNotNil(retentionPercent) && strings.sets.formatRetention(retentionPercent),
  ]);
  return (
    details !== '' && (
      <Text variant="caption" color="onSurfaceVariant" numberOfLines={4}>
        {details}
      </Text>
    )
  );
}

/**
 * The first entry of a client's timeline, with what is needed before an infill.
 *
 * @param {object} props
 * @param {import('../Types').Client} props.client
 * @param {import('../Types').ClientRecords} props.records With at least one set.
 * @param {string} props.today
 * @param {(lashSetId: string) => void} props.onOpen
 */
export function LastSetCard({client, records, today, onOpen}) {
  const [lashSet] = records.lashSets;
  const {id, map, lift, tint, notes} = lashSet;
  const photos = records.photosBySetId.get(id);
  const isLargeText = useIsLargeText();
  // Beside the photos, the summary would wrap.
  const isSummaryFullWidth = useIsSmallPhone() || isLargeText;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Touchable onPress={() => onOpen(id)} style={styles.summaryButton}>
          <Heading lashSet={lashSet} today={today} />
          {(lift || tint) && <LiftTiles lift={lift} tint={tint} />}
          {map && <LashMapView map={map} variant="card" />}
          {isSummaryFullWidth && <MapSummary lashSet={lashSet} />}
          <View style={styles.footer}>
            <View style={styles.figures}>
              {!isSummaryFullWidth && <MapSummary lashSet={lashSet} />}
              <Details lashSet={lashSet} />
            </View>
            {photos.length > 0 && <PhotoThumbnail photo={photos[0]} size={TILE_SIZE} />}
            {photos.length > 1 && (
              <View style={styles.hiddenPhotoCount}>
                <Badge label={`+${photos.length - 1}`} />
              </View>
            )}
          </View>
        </Touchable>
        {/* Over the summary instead of inside it, because a screen reader cannot reach a button within a button. */}
        <View style={styles.addPhotoTile}>
          <AddPhotoTile clientId={lashSet.clientId} lashSetId={lashSet.id} size={TILE_SIZE} />
        </View>
      </View>
      <SetWarnings client={client} records={records} lashSet={lashSet} />
      {notes && <NoteQuote label={strings.sets.nextTime} text={notes} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  // The button's press feedback reaches the edges of the card.
  summary: {marginHorizontal: -SPACING.lg, marginTop: -SPACING.md, marginBottom: -SPACING.sm},
  summaryButton: {gap: 6, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.sm},
  titleRow: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
  title: {flexGrow: 1, flexBasis: 110},
  fullWidthTitle: {width: '100%'},
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    minHeight: TILE_SIZE,
    marginRight: TILE_SIZE + SPACING.sm,
  },
  figures: {flex: 1, alignSelf: 'center'},
  hiddenPhotoCount: {position: 'absolute', bottom: TILE_SIZE - SPACING.lg, right: -SPACING.xs},
  addPhotoTile: {position: 'absolute', right: SPACING.lg, bottom: SPACING.sm},
});
