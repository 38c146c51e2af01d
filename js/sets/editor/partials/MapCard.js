import {useNavigation, useRoute} from '@react-navigation/native';
import {memo, useEffect} from 'react';
import {useController, useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {formatMapSummary} from '../../../lashMap/formatMapSummary';
import {LashMapView} from '../../../lashMap/LashMapView';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';
import {LASH_SET_FIELDS} from '../../lashSetFields';

/**
 * Shows the form's map and opens the Map editor, which returns its result in the route param `editedMap`. `onOpen`
 * starts the draft to which the Map editor writes.
 */
export const MapCard = memo(({control, onOpen}) => {
  const navigation = useNavigation();
  const {editedMap} = useRoute().params;
  const {value: map, onChange} = useController({control, name: 'map'}).field;
  const setType = useWatch({control, name: 'type'});

  useEffect(() => {
    if (editedMap !== undefined) {
      onChange(editedMap);
    }
  }, [editedMap, onChange]);

  function openMapEditor() {
    onOpen();
    navigation.navigate('MapEditor', {map, setType});
  }

  return (
    <Card
      aria-label={strings.sets.editor.editMap}
      accessibilityHint={formatMapSummary(map) ?? undefined}
      onPress={openMapEditor}
      style={styles.card}>
      <View style={styles.header}>
        <Text variant="cardTitle" style={styles.title}>
          {LASH_SET_FIELDS.map.label}
        </Text>
        <Icon name="pencil-outline" size={18} color="primary" />
        <Text variant="bodyStrong" color="primary">
          {strings.sets.editor.editMap}
        </Text>
      </View>
      <LashMapView map={map} variant="card" />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  header: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
  title: {flex: 1},
});
