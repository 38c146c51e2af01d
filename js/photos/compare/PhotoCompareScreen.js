import {EmptyState} from '../../components/EmptyState';
import {ScreenHeader} from '../../components/ScreenHeader';
import {useClient, useClientRecords} from '../../context';
import {strings} from '../../strings';
import {BlackScreen} from '../partials/BlackScreen';
import {RecordsPlaceholder} from '../partials/RecordsPlaceholder';
import {listCandidates} from './comparison';
import {PhotoComparison} from './PhotoComparison';

export function PhotoCompareScreen({route}) {
  const {clientId, photoId} = route.params;
  const client = useClient(clientId);
  const {status, lashSets, photosBySetId, retry} = useClientRecords(clientId);
  const candidates = listCandidates(lashSets, photosBySetId);

  if (candidates.length === 0) {
    return (
      <BlackScreen>
        <RecordsPlaceholder status={status} onRetry={retry} />
      </BlackScreen>
    );
  }
  return (
    <BlackScreen>
      <ScreenHeader isModal title={strings.photos.compare.title} subtitle={client?.name} />
      {candidates.length > 1 ? (
        <PhotoComparison candidates={candidates} initialPhotoId={photoId} />
      ) : (
        <EmptyState icon="compare" {...strings.photos.compare.empty} />
      )}
    </BlackScreen>
  );
}
