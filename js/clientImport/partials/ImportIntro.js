import {ListCard} from '../../components/ListCard';
import {ListRow} from '../../components/ListRow';
import {ScrollContent} from '../../components/ScrollContent';
import {Text} from '../../components/Text';
import {strings} from '../../strings';

export function ImportIntro() {
  const {intro} = strings.clientImport;
  return (
    <ScrollContent>
      <Text role="heading" variant="screenTitle">
        {intro.title}
      </Text>
      <Text color="onSurfaceVariant">{intro.message}</Text>
      <ListCard title={intro.sourcesTitle}>
        <ListRow icon="storefront-outline" {...intro.bookingApp} />
        <ListRow icon="contacts-outline" {...intro.contacts} />
        <ListRow icon="table-large" {...intro.spreadsheet} />
        <ListRow icon="folder-zip-outline" {...intro.ownExport} />
      </ListCard>
    </ScrollContent>
  );
}
