import {Badge} from '../../components/Badge';
import {strings} from '../../strings';

export function ArchivedBadge() {
  return <Badge label={strings.clients.archive.badge} tone="neutral" icon="archive-outline" />;
}
