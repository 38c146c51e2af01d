import {useEffect, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {AllergyBanner} from '../../allergies/AllergyBanner';
import {Screen, useIsTablet} from '../../components/Screen';
import {useClient, useClientRecords} from '../../context';
import {CONTENT_COLUMN_STYLE, SPACING} from '../../theme';
import {DeletedClientScreen} from '../partials/DeletedClientScreen';
import {ClientDetailHeader} from './partials/ClientDetailHeader';
import {ClientNotesCard} from './partials/ClientNotesCard';
import {ClientProfile} from './partials/ClientProfile';
import {ContactCard} from './partials/ContactDetails';
import {NewSetFooter} from './partials/NewSetFooter';
import {SetTimeline} from './partials/SetTimeline';

// Past this offset the name has scrolled out of view, and the header shows it.
const NAME_SCROLL_OFFSET = 40;

// In a shorter window, or with larger text, preferences would push the last set out of view.
const MIN_NOTES_FIRST_HEIGHT = 700;

function PhoneLayout({client, records, savedSetId, onScroll}) {
  const {height, fontScale} = useWindowDimensions();
  const areNotesFirst = height / fontScale >= MIN_NOTES_FIRST_HEIGHT || records.lashSets.length === 0;
  const notesCard = <ClientNotesCard client={client} />;
  return (
    <SetTimeline
      client={client}
      records={records}
      savedSetId={savedSetId}
      columnStyle={CONTENT_COLUMN_STYLE}
      onScroll={onScroll}
      beforeLastSet={
        <>
          <ClientProfile client={client} records={records} />
          {areNotesFirst && notesCard}
        </>
      }
      afterLastSet={!areNotesFirst && notesCard}
    />
  );
}

function TabletLayout({client, records, savedSetId, onScroll}) {
  return (
    <View style={styles.columns}>
      <ScrollView style={styles.profile} contentContainerStyle={styles.profileContent} onScroll={onScroll}>
        <ClientProfile client={client} records={records} />
        <ClientNotesCard client={client} isAlwaysExpanded />
        <ContactCard client={client} />
      </ScrollView>
      <View style={styles.history}>
        <SetTimeline client={client} records={records} savedSetId={savedSetId} columnStyle={styles.historyColumn} />
      </View>
    </View>
  );
}

/** The page of `route.params.clientId`. It scrolls to `route.params.savedSetId`, the set that was just saved. */
export function ClientDetailScreen({route}) {
  const {clientId, savedSetId} = route.params;
  const client = useClient(clientId);
  const records = useClientRecords(clientId);
  const isTablet = useIsTablet();
  const [isNameInHeader, setIsNameInHeader] = useState(false);
  // The other layout starts at the top.
  useEffect(() => setIsNameInHeader(false), [isTablet]);
  if (!client) {
    return <DeletedClientScreen />;
  }

  const Layout = isTablet ? TabletLayout : PhoneLayout;
  return (
    <Screen isWide={isTablet}>
      <ClientDetailHeader client={client} records={records} hasTitle={isNameInHeader} />
      <AllergyBanner client={client} />
      <Layout
        client={client}
        records={records}
        savedSetId={savedSetId}
        onScroll={event => setIsNameInHeader(event.nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)}
      />
      <NewSetFooter clientId={clientId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {flex: 1, flexDirection: 'row', marginTop: SPACING.sm},
  profile: {flexGrow: 0, width: '46%', maxWidth: 480},
  profileContent: {gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.lg, paddingLeft: SPACING.xl},
  history: {flex: 1},
  historyColumn: {paddingHorizontal: SPACING.xl},
});
