import {useState} from 'react';
import {AllergyBanner} from '../../components/AllergyBanner';
import {AllergyCheckLine} from '../../components/AllergyCheckLine';
import {RejectionNotice} from '../../syncStatus/RejectionNotice';
import {Screen} from '../../components/Screen';
import {useClient} from '../../context';
import {DeletedClientScreen} from '../partials/DeletedClientScreen';
import {ClientDetailHeader} from './partials/ClientDetailHeader';
import {ClientNotesCard} from './partials/ClientNotesCard';
import {ContactActions} from './partials/ContactActions';
import {NewSetFooter} from './partials/NewSetFooter';
import {SetTimeline} from './partials/SetTimeline';

// Past this offset the name has scrolled out of view, and the header shows it.
const NAME_SCROLL_OFFSET = 40;

export function ClientDetailScreen({route}) {
  const {clientId} = route.params;
  const client = useClient(clientId);
  const [isNameInHeader, setIsNameInHeader] = useState(false);
  if (!client) {
    return <DeletedClientScreen />;
  }

  return (
    <Screen>
      <ClientDetailHeader client={client} hasTitle={isNameInHeader} />
      <AllergyBanner client={client} />
      <SetTimeline client={client} onScroll={scrollOffset => setIsNameInHeader(scrollOffset > NAME_SCROLL_OFFSET)}>
        <AllergyCheckLine client={client} />
        <RejectionNotice recordId={clientId} />
        <ContactActions client={client} />
        <ClientNotesCard client={client} />
      </SetTimeline>
      <NewSetFooter clientId={clientId} />
    </Screen>
  );
}
