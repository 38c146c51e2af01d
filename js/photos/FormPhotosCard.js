import {Notice} from '../components/Notice';
import {Text} from '../components/Text';
import {useClientRecords} from '../context';
import {strings} from '../strings';
import {PhotosCard} from './partials/PhotosCard';
import {PhotoGrid} from './PhotoGrid';
import {getPhotoLimit} from './usePhotoImport';

/**
 * The photos of a client's signed forms and paper cards. They are saved as they are taken, apart from any form around them.
 *
 * @param {{clientId: string}} props
 */
export function FormPhotosCard({clientId}) {
  const {status, formPhotos, retry} = useClientRecords(clientId);
  const {forms, formatFraction, viewer} = strings.photos;
  const hasPhotos = formPhotos.length > 0;
  return (
    <PhotosCard
      title={forms.title}
      caption={hasPhotos ? formatFraction(formPhotos.length, getPhotoLimit('formPhoto')) : null}>
      {status === 'failed' && (
        <Notice message={viewer.readFailed} action={{label: strings.common.retry, onPress: retry}} />
      )}
      <PhotoGrid clientId={clientId} photos={formPhotos} />
      {status === 'ready' && !hasPhotos && (
        <Text variant="caption" color="onSurfaceVariant">
          {forms.hint}
        </Text>
      )}
    </PhotosCard>
  );
}
