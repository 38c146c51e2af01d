import {useNavigation} from '@react-navigation/native';
import {useToast} from '../../components/ToastProvider';
import {useAccount, usePlatform} from '../../context';
import {strings} from '../../strings';
import {SaveButton, ShareButton, Toolbar, ToolbarButton} from '../partials/Toolbar';
import {describeDownloadError} from '../usePhotoUri';

/**
 * Save, Compare and Share for one photo, followed by `children`.
 *
 * @param {{clientId: string, lashSet?: {date: string}, photo: import('../../Types').Photo}} props A form photo has no
 *   `lashSet`, and is not compared.
 */
export function PhotoToolbar({clientId, lashSet, photo, children}) {
  const navigation = useNavigation();
  const {logger} = usePlatform();
  const {photoCache} = useAccount();
  const showToast = useToast();
  const {forms, uploadErrors, viewer} = strings.photos;

  async function runWithImage(handleFile) {
    let uri;
    try {
      uri = await photoCache.loadPhotoUri(photo, 'full');
    } catch (error) {
      logger.logError('load photo', error);
      return showToast(describeDownloadError(error));
    }
    return uri ? handleFile(uri) : showToast(uploadErrors.file_missing);
  }

  return (
    <Toolbar>
      <SaveButton key={photo.id} runWithImage={runWithImage} />
      {lashSet && (
        <ToolbarButton
          icon="compare"
          label={viewer.compare}
          onPress={() => navigation.navigate('PhotoCompare', {clientId, photoId: photo.id})}
        />
      )}
      <ShareButton
        clientId={clientId}
        fileName={lashSet ? viewer.formatFileName(lashSet.date) : forms.fileName}
        runWithImage={runWithImage}
      />
      {children}
    </Toolbar>
  );
}
