import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {getSaveErrorMessage} from '../../../components/getSaveErrorMessage';
import {useIsLargeText} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/ToastProvider';
import {usePreference} from '../../../context';
import {LashMapView} from '../../../lashMap/LashMapView';
import {MapDetailView} from '../../../lashMap/MapDetailView';
import {TraysCard} from '../../../lashMap/TraysCard';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';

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
 * A direct child of the scroll view. Where it would end below the first screen, its order is reversed: the trays and
 * the lengths stay in view, and the screen's edge cuts off the lower lid and the orientation control.
 *
 * @param {{map: import('../../../Types').LashMap, note: import('react').ReactNode, viewportHeight: number}} props
 */
export function PhoneMapSection({map, note, viewportHeight}) {
  const {isMirrored, controlProps} = useOrientation();
  const isLargeText = useIsLargeText();
  const [bottomOffset, setBottomOffset] = useState(0);
  // With large text the trays alone would fill the screen.
  const isReversed = !isLargeText && bottomOffset > viewportHeight;
  return (
    <>
      {note}
      <View
        style={[styles.recipe, isReversed && styles.reversedRecipe]}
        onLayout={({nativeEvent: {layout}}) => setBottomOffset(layout.y + layout.height)}>
        <SegmentedControl {...controlProps} />
        <MapDetailView map={map} isMirrored={isMirrored} />
        <TraysCard map={map} />
      </View>
    </>
  );
}

/** @param {{map: import('../../../Types').LashMap, note: import('react').ReactNode}} props */
export function TabletMapSection({map, note}) {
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
  recipe: {gap: SPACING.md},
  reversedRecipe: {flexDirection: 'column-reverse'},
  tabletHeader: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  tabletNote: {flex: 1},
  tabletControl: {width: 320},
  card: {gap: SPACING.xs, paddingVertical: SPACING.lg},
  emptyMap: {alignSelf: 'center', width: '100%', maxWidth: 360},
  spaced: {marginTop: SPACING.sm},
});
