import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {useConfirmation} from '../../../components/ConfirmationProvider';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {LASH_SET_FIELDS} from '../../../domain/lashSetFields';
import {formatLayerSummary, formatMapSummary} from '../../../lashMap/formatMapSummary';
import {LashMapView} from '../../../lashMap/LashMapView';
import {strings} from '../../../strings';
import {MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, SPACING} from '../../../theme';
import {joinDetails} from '../../joinDetails';

/** Shows the form's map and opens the Map editor, which returns its result through the draft. */
export const MapCard = memo(({control, getDraftValues}) => {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const {value: map, onChange} = useController({control, name: 'map'}).field;
  const lashSetType = useWatch({control, name: 'type'});
  const {editMap, removeMap, mapRemoval} = strings.sets.editor;
  const summary = joinDetails([formatMapSummary(map), formatLayerSummary(map)]);

  function openMapEditor() {
    navigation.navigate('MapEditor', {map, lashSetType, draftValues: getDraftValues()});
  }

  async function confirmRemoval() {
    const options = {...mapRemoval, icon: 'trash-can-outline', isDestructive: true};
    if (await requestConfirmation(options)) {
      onChange(null);
    }
  }

  return (
    <View>
      <Card aria-label={editMap} accessibilityHint={summary} onPress={openMapEditor} style={styles.card}>
        <View style={[styles.header, map && styles.headerWithRemoval]}>
          <Text variant="cardTitle" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.title}>
            {LASH_SET_FIELDS.map.label}
          </Text>
          <Icon name="pencil-outline" size={18} color="primary" />
          <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {editMap}
          </Text>
        </View>
        <LashMapView map={map} variant="card" />
        {summary !== '' && <Text variant="chip">{summary}</Text>}
      </Card>
      {map && (
        <View style={styles.removeButton}>
          <IconButton icon="close" label={removeMap} color="onSurfaceVariant" onPress={confirmRemoval} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  headerWithRemoval: {marginRight: MIN_TOUCH_SIZE - SPACING.xs},
  title: {flex: 1},
  removeButton: {position: 'absolute', top: 3, right: SPACING.xs},
});
