import {StyleSheet, View} from 'react-native';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {getSetTypeLabel} from '../../domain/setSummary';
import {formatMapSummary} from '../../lashMap/formatMapSummary';
import {LashMapView} from '../../lashMap/LashMapView';
import {applyPreset} from '../../lashMap/presets';
import {strings} from '../../strings';
import {SHADOWS, SPACING} from '../../theme';

const SET_TYPE = 'hybrid';
const MAP = applyPreset(null, 'cat', SET_TYPE);

/** The illustration of the Sign-in screen. */
export function SampleSetCard() {
  return (
    <Card aria-hidden style={styles.card}>
      <View style={styles.header}>
        <Text variant="cardTitle" allowFontScaling={false}>
          {strings.auth.sampleStyleName}
        </Text>
        <Badge label={getSetTypeLabel(SET_TYPE)} />
      </View>
      <LashMapView map={MAP} variant="card" />
      <Text variant="caption" color="onSurfaceVariant" allowFontScaling={false}>
        {formatMapSummary(MAP)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.sm, width: '100%', maxWidth: 440, boxShadow: SHADOWS.high, transform: [{rotate: '-3deg'}]},
  header: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between'},
});
