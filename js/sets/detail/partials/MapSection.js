import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {getSaveErrorMessage} from '../../../components/getSaveErrorMessage';
import {useIsTablet} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/ToastProvider';
import {usePreference} from '../../../context';
import {LashMapView} from '../../../lashMap/LashMapView';
import {MapDetailView} from '../../../lashMap/MapDetailView';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';

const ORIENTATION_OPTIONS = [
  {value: false, label: strings.setDetail.facingClient},
  {value: true, label: strings.setDetail.fromBehind},
];

/** @param {{map: import('../../../Types').LashMap, note: import('react').ReactNode}} props */
export function MapSection({map, note}) {
  // The preference has its released name.
  const [isMirrored = false, saveIsMirrored] = usePreference('isMapRotated');
  const showToast = useToast();
  const isTablet = useIsTablet();
  return (
    <>
      <View style={[styles.header, isTablet && styles.tabletHeader]}>
        {note && <View style={isTablet && styles.tabletNote}>{note}</View>}
        <SegmentedControl
          label={strings.setDetail.orientation}
          options={ORIENTATION_OPTIONS}
          value={isMirrored}
          onChange={value => saveIsMirrored(value).catch(error => showToast(getSaveErrorMessage(error)))}
          style={isTablet && styles.tabletControl}
        />
      </View>
      <MapDetailView map={map} isMirrored={isMirrored} isSideBySide={isTablet} />
    </>
  );
}

export function NoMapCard({onAddMap}) {
  const {title, message, action} = strings.setDetail.noMap;
  return (
    <Card style={styles.card}>
      <View style={styles.emptyMap}>
        <LashMapView map={null} variant="thumbnail" />
      </View>
      <Text role="heading" variant="cardTitle" isCentered style={styles.spaced}>
        {title}
      </Text>
      <Text color="onSurfaceVariant" isCentered>
        {message}
      </Text>
      <Button isCompact variant="tonal" icon="plus" label={action} onPress={onAddMap} style={styles.spaced} />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {gap: SPACING.md},
  tabletHeader: {flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end'},
  tabletNote: {flex: 1},
  tabletControl: {width: 320},
  card: {gap: SPACING.xs, paddingVertical: SPACING.lg},
  emptyMap: {alignSelf: 'center', width: '100%', maxWidth: 360},
  spaced: {marginTop: SPACING.sm},
});
