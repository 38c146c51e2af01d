import {EmptyState} from '../../components/EmptyState';
import {strings} from '../../strings';
import {ImportError} from '../file/ImportError';
import {MAX_CLIENT_COUNT, MAX_FILE_SIZE_MB} from '../file/importLimits';

export function FileError({error}) {
  const describeError = strings.clientImport.errors[error instanceof ImportError ? error.code : 'read_failed'];
  const {title, message} = describeError({
    maxSizeMb: MAX_FILE_SIZE_MB,
    maxClientCount: MAX_CLIENT_COUNT,
    rowNumber: error.rowNumber,
  });
  return <EmptyState icon="file-alert-outline" tone="warning" title={title} message={message} />;
}
