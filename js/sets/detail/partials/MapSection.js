import {StyleSheet} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {getSaveErrorMessage} from '../../../components/getSaveErrorMessage';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {useToast} from '../../../components/ToastProvider';
import {usePreference} from '../../../context';
import {EyeDetailView} from '../../../lashMap/EyeDetailView';
import {groupLengthsByCurlAndThickness} from '../../../lashMap/groupLengthsByCurlAndThickness';
import {LashMapView} from '../../../lashMap/LashMapView';
import {EYES} from '../../../lashMap/zones';
import {strings} from '../../../strings';
import {SPACING} from '../../../theme';
import {ValueList} from './ValueList';

const ORIENTATION_OPTIONS = [
  {value: false, label: strings.setDetail.facingClient},
  {value: true, label: strings.setDetail.fromBehind},
];

/** @param {{map: import('../../../lashMap/zones').LashMap}} props */
export function MapSection({map}) {
  const [isRotated = false, saveIsRotated] = usePreference('isMapRotated');
  const showToast = useToast();
  return (
    <>
      <SegmentedControl
        label={strings.setDetail.orientation}
        options={ORIENTATION_OPTIONS}
        value={isRotated}
        onChange={value => saveIsRotated(value).catch(error => showToast(getSaveErrorMessage(error)))}
      />
      {EYES.map(eye => (
        <EyeDetailView key={eye} map={map} eye={eye} isRotated={isRotated} />
      ))}
      {map.zones.length > 0 && (
        <Card>
          <ValueList title={strings.setDetail.trays} rows={groupLengthsByCurlAndThickness(map.zones)} />
        </Card>
      )}
    </>
  );
}

export function NoMapCard({onAddMap}) {
  const {title, message, action} = strings.setDetail.noMap;
  return (
    <Card style={styles.card}>
      <LashMapView map={null} variant="thumbnail" />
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
  card: {gap: SPACING.xs, paddingVertical: SPACING.lg},
  spaced: {marginTop: SPACING.sm},
});
