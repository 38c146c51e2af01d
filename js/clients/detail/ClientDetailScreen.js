import {useEffect, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {AllergyBanner} from '../../allergies/AllergyBanner';
import {useFreeLimits} from '../../billing/useFreeLimits';
import {Button} from '../../components/Button';
import {Footer} from '../../components/Footer';
import {Screen, useIsTablet} from '../../components/Screen';
import {useClient, useClientRecords, useLastSetSummary} from '../../context';
import {useRepeatSet} from '../../sets/useRepeatSet';
import {strings} from '../../strings';
import {CONTENT_COLUMN_STYLE, SPACING} from '../../theme';
import {DeletedClientScreen} from '../partials/DeletedClientScreen';
import {ClientDetailHeader} from './partials/ClientDetailHeader';
import {ClientNotesCard} from './partials/ClientNotesCard';
import {ClientProfile} from './partials/ClientProfile';
import {ContactCard} from './partials/ContactDetails';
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

/** @param {{clientId: string}} props */
function NewSetFooter({clientId}) {
  const {openNewSetEditor} = useFreeLimits();
  const repeatSet = useRepeatSet(clientId);
  const summary = useLastSetSummary(clientId);
  const isTablet = useIsTablet();
  const buttonStyle = [styles.button, isTablet && styles.tabletButton];
  return (
    <Footer style={styles.buttons}>
      <Button
        label={strings.clients.detail.newSet}
        icon="plus"
        variant={summary ? 'tonal' : 'primary'}
        onPress={() => openNewSetEditor({clientId})}
        style={buttonStyle}
      />
      {summary && (
        <Button
          label={strings.clients.detail.repeatLastSet}
          icon="repeat"
          onPress={() => repeatSet(summary.lashSetId)}
          style={[buttonStyle, !isTablet && styles.repeatButton]}
        />
      )}
    </Footer>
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
  buttons: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm},
  button: {flexGrow: 1, paddingHorizontal: SPACING.sm},
  repeatButton: {flexGrow: 2},
  tabletButton: {flexGrow: 0, minWidth: 220, paddingHorizontal: SPACING.lg},
});
