import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {getSaveErrorMessage} from '../../../components/getSaveErrorMessage';
import {useIsLargeText} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/ToastProvider';
import {usePreference} from '../../../context';
import {areEyesEqual} from '../../../lashMap/compareMaps';
import {LashMapView} from '../../../lashMap/LashMapView';
import {MapDetailView} from '../../../lashMap/MapDetailView';
import {TraysCard} from '../../../lashMap/TraysCard';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';

// Fits the allergy banner, a note, the orientation control, one eye and three trays.
const MIN_MAP_FIRST_WINDOW_HEIGHT = 740;

const ORIENTATION_OPTIONS = [
  {value: false, label: strings.setDetail.facingClient},
  {value: true, label: strings.setDetail.fromBehind},
];

function useOrientation() {
  // The preference has its released name.
  const [isMirrored = false, saveIsMirrored] = usePreference('isMapRotated');
  const showToast = useToast();
  const controlProps = {
    label: strings.setDetail.orientation,
    options: ORIENTATION_OPTIONS,
    value: isMirrored,
    onChange: value => saveIsMirrored(value).catch(error => showToast(getSaveErrorMessage(error))),
  };
  return {isMirrored, controlProps};
}

/**
 * The trays come first where a short window, a second eye or the set's reaction would push them off the first screen.
 * The order depends on no measurement, so it holds from the first frame and while other notices come and go.
 *
 * @param {{lashSet: import('../../../Types').LashSet, note: import('react').ReactNode}} props
 */
export function PhoneMapSection({lashSet: {map, reactionDetails}, note}) {
  const {isMirrored, controlProps} = useOrientation();
  const isLargeText = useIsLargeText();
  const isShortWindow = useWindowDimensions().height < MIN_MAP_FIRST_WINDOW_HEIGHT;
  // With large text the trays alone would fill the screen.
  const areTraysFirst = !isLargeText && (isShortWindow || !areEyesEqual(map) || Boolean(reactionDetails));
  const orientationControl = <SegmentedControl {...controlProps} />;
  const traysCard = <TraysCard map={map} />;
  return (
    <>
      {note}
      {areTraysFirst ? traysCard : orientationControl}
      <MapDetailView map={map} isMirrored={isMirrored} />
      {areTraysFirst ? orientationControl : traysCard}
    </>
  );
}

/** @param {{lashSet: import('../../../Types').LashSet, note: import('react').ReactNode}} props */
export function TabletMapSection({lashSet: {map}, note}) {
  const {isMirrored, controlProps} = useOrientation();
  return (
    <>
      <View style={styles.tabletHeader}>
        <View style={styles.tabletNote}>{note}</View>
        <SegmentedControl {...controlProps} style={styles.tabletControl} />
      </View>
      <MapDetailView map={map} isMirrored={isMirrored} isSideBySide />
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
  tabletHeader: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  tabletNote: {flex: 1},
  tabletControl: {width: 320},
  card: {gap: SPACING.xs, paddingVertical: SPACING.lg},
  emptyMap: {alignSelf: 'center', width: '100%', maxWidth: 360},
  spaced: {marginTop: SPACING.sm},
});
