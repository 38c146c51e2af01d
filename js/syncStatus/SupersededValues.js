import {isNil} from 'es-toolkit';
import {StyleSheet, View} from 'react-native';
import {Button} from '../components/Button';
import {Card} from '../components/Card';
import {useConfirmation} from '../components/ConfirmationProvider';
import {useDoubleTapGuard} from '../components/DoubleTapGuard';
import {Icon} from '../components/Icon';
import {NoteQuote} from '../components/NoteQuote';
import {Notice} from '../components/Notice';
import {Text} from '../components/Text';
import {countCodePoints} from '../domain/text';
import {formatLayerSummary, formatMapSummary} from '../lashMap/formatMapSummary';
import {LashMapView} from '../lashMap/LashMapView';
import {strings} from '../strings';
import {SPACING, useTheme} from '../theme';
import {useCombineTextsSheet} from './CombineTextsProvider';
import {formatMoment} from './describeSyncStatus';
import {
  combineTexts,
  getCombinedMaxLength,
  getReviewedFields,
  listSupersededValues,
  REVIEW_FIELDS,
} from './supersededFields';
import {useValueReview} from './useValueReview';

const reviewStrings = strings.syncStatus.supersededValues;

function formatMap(map) {
  return [formatMapSummary(map) ?? reviewStrings.freehandOnly, formatLayerSummary(map)].filter(Boolean).join(' · ');
}

function Version({fieldName, field: {format = String}, label, value, color, children}) {
  const isMap = fieldName === 'map' && Boolean(value);
  const formatValue = isMap ? formatMap : format;
  return (
    <View style={styles.version}>
      <NoteQuote label={label} text={isNil(value) ? reviewStrings.empty : formatValue(value)} color={color} />
      {isMap && <LashMapView map={value} variant="card" />}
      {children}
    </View>
  );
}

function ValueReview({entity, record, recordName, supersededValue}) {
  const {id, field: fieldName, value, updatedAt} = supersededValue;
  const requestConfirmation = useConfirmation();
  const openCombineTextsSheet = useCombineTextsSheet();
  const {saveReview, errorMessage} = useValueReview(entity, record.id, id);
  const field = REVIEW_FIELDS[entity][fieldName];
  const currentValue = record[fieldName];
  const maxLength = getCombinedMaxLength(entity, fieldName);
  const combinedText = maxLength && currentValue ? combineTexts(currentValue, value) : null;

  async function confirmDiscard(discardedValue) {
    const isAllergyText = fieldName === 'allergyDetails' && discardedValue;
    return !isAllergyText || requestConfirmation(reviewStrings.formatAllergyConfirmation(discardedValue));
  }

  function saveValue(newValue) {
    // `record` is from the render that was tapped, so a value that syncs in during a confirmation is not taken as seen.
    return saveReview(getReviewedFields(fieldName, newValue), record);
  }

  function keepBoth() {
    if (countCodePoints(combinedText) <= maxLength) {
      saveValue(combinedText);
    } else {
      openCombineTextsSheet({entity, initialRecord: record, supersededValue});
    }
  }

  async function replaceCurrentValue() {
    if (await confirmDiscard(currentValue)) {
      await saveValue(value);
    }
  }

  async function dismissValue() {
    if (await confirmDiscard(value)) {
      await saveReview({}, record);
    }
  }

  const versionProps = {fieldName, field};
  return (
    <View style={styles.review}>
      <Text variant="bodyStrong">{recordName ? `${field.label} · ${recordName}` : field.label}</Text>
      <View style={styles.versions}>
        <Version {...versionProps} label={reviewStrings.current} value={currentValue} color="onSurfaceVariant" />
        <Version
          {...versionProps}
          label={reviewStrings.formatOther(formatMoment(updatedAt))}
          value={value}
          color="warning">
          {errorMessage && <Notice message={errorMessage} />}
          <View style={styles.actions}>
            {combinedText && (
              <Button isCompact label={reviewStrings.keepBoth} onPress={keepBoth} style={styles.action} />
            )}
            <Button
              isCompact
              variant="tonal"
              label={reviewStrings.use}
              onPress={replaceCurrentValue}
              style={styles.action}
            />
            <Button
              isCompact
              variant="text"
              label={reviewStrings.dismiss}
              onPress={dismissValue}
              style={styles.action}
            />
          </View>
        </Version>
      </View>
    </View>
  );
}

/**
 * Offers the values of `record` that lost to another device's edit, one at a time. Renders nothing without any.
 *
 * @param {{entity: import('../Types').Entity, record: import('../Types').StoredRecord, recordName?: string}} props
 *   `recordName` identifies the record on a screen that lists several.
 */
export function SupersededValues(props) {
  const {colors} = useTheme();
  const supersededValues = listSupersededValues(props.entity, props.record);
  const [supersededValue] = supersededValues;
  useDoubleTapGuard(supersededValues.length);
  if (!supersededValue) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <View style={[styles.header, {backgroundColor: colors.warningContainer}]}>
        <Icon name="tablet-cellphone" size={20} color="warning" />
        <Text role="heading" variant="chip" color="warning" style={styles.title}>
          {reviewStrings.title}
        </Text>
        {supersededValues.length > 1 && (
          <Text variant="caption" color="warning">
            {reviewStrings.formatPosition(supersededValues.length)}
          </Text>
        )}
      </View>
      <ValueReview key={supersededValue.id} supersededValue={supersededValue} {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: 0, paddingVertical: 0},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  title: {flex: 1},
  review: {gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md},
  // Side by side where two fit. The actions stay under the version that they apply to.
  versions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md},
  version: {flexGrow: 1, flexShrink: 1, flexBasis: 320, gap: SPACING.md},
  actions: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.xs},
  action: {flexGrow: 1},
});
