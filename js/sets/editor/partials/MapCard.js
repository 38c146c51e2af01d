import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {formatMapSummary} from '../../../lashMap/formatMapSummary';
import {LashMapView} from '../../../lashMap/LashMapView';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';
import {LASH_SET_FIELDS} from '../../lashSetFields';

/** Shows the form's map and opens the Map editor, once `ensureDraft` has started the draft to which that writes. */
export const MapCard = memo(({control, ensureDraft}) => {
  const navigation = useNavigation();
  const [map, lashSetType] = useWatch({control, name: ['map', 'type']});

  async function openMapEditor() {
    if (await ensureDraft()) {
      navigation.navigate('MapEditor', {map, lashSetType});
    }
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
