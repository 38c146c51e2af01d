import {useNavigation} from '@react-navigation/native';
import {useToast} from '../components/ToastProvider';
import {useAccount} from '../context';
import {strings} from '../strings';
import {SourceTile} from './partials/PhotoTiles';
import {getPhotoLimit} from './usePhotoImport';

/**
 * Opens the camera for a saved set or, without `lashSetId`, for the forms of `clientId`. Each photo is saved as it is taken.
 *
 * @param {{clientId: string, lashSetId?: string, size: number}} props
 */
export function AddPhotoTile({clientId, lashSetId, size}) {
  const navigation = useNavigation();
  const {store} = useAccount();
  const showToast = useToast();
  const target = lashSetId ? {type: 'photo', id: lashSetId} : {type: 'formPhoto', id: clientId};

  function openCamera(photos) {
    if (photos.length < getPhotoLimit(target.type)) {
      navigation.navigate('Camera', {target, clientId, photoCount: photos.length});
    } else {
      showToast(strings.photos.formatLimitReached(getPhotoLimit(target.type)));
    }
  }

  return (
    <SourceTile
      icon="camera-plus-outline"
      label={lashSetId ? strings.photos.addPhoto : strings.photos.forms.add}
      isLabelHidden
      size={size}
      onPress={() =>
        store.readPhotos(target.type, target.id).then(openCamera, () => showToast(strings.common.readFailed))
      }
    />
  );
}
