import {Card} from '../../../components/Card';
import {getSaveErrorMessage} from '../../../components/getSaveErrorMessage';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {useToast} from '../../../components/ToastProvider';
import {usePreference} from '../../../context';
import {EyeDetailView} from '../../../lashMap/EyeDetailView';
import {groupLengthsByCurlAndThickness} from '../../../lashMap/groupLengthsByCurlAndThickness';
import {EYES} from '../../../lashMap/zones';
import {strings} from '../../../strings';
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
