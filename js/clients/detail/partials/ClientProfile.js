import {useNavigation} from '@react-navigation/native';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {PatchTestChip} from '../../../allergies/PatchTestStatus';
import {ReactionNotices} from '../../../allergies/ReactionNotices';
import {AllergyCheckLine} from '../../../components/AllergyCheckLine';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {useDoubleTapGuard} from '../../../components/DoubleTapGuard';
import {Notice} from '../../../components/Notice';
import {useIsSmallPhone} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {useToday} from '../../../components/useToday';
import {useLastSetSummary} from '../../../context';
import {isMinor, listHealthLabels} from '../../../domain/consultation';
import {formatShortDate} from '../../../domain/dates';
import {joinDetails} from '../../../sets/joinDetails';
import {strings} from '../../../strings';
import {RejectionNotice} from '../../../syncStatus/RejectionNotice';
import {SupersededRecordNotice} from '../../../syncStatus/SupersededRecordNotice';
import {SupersededValues} from '../../../syncStatus/SupersededValues';
import {SPACING} from '../../../theme';
import {useArchiveToggle} from '../useArchiveToggle';
import {ContactActions} from './ContactDetails';

// What fits beside the contact actions. A longer name takes the whole width.
const MAX_NARROW_NAME_LENGTH = 22;
const MAX_NARROW_WORD_LENGTH = 11;
const MIN_NAME_WIDTH = 140;

function isLongName(name) {
  return name.length > MAX_NARROW_NAME_LENGTH || name.split(/[\s-]/).some(word => word.length > MAX_NARROW_WORD_LENGTH);
}

function ClientTitle({client, today}) {
  const {fontScale} = useWindowDimensions();
  const setCount = useLastSetSummary(client.id)?.setCount;
  const captionText = joinDetails([
    setCount && strings.clients.detail.formatSetCount(setCount),
    // No-break spaces keep each label on one line.
    ...listHealthLabels(client, today).map(label => label.replaceAll(' ', '\u00A0')),
  ]);
  const isNameLong = isLongName(client.name);
  const captionProps = isMinor(client, today)
    ? {variant: 'label', color: 'warning'}
    : {variant: 'caption', color: 'onSurfaceVariant'};

  return (
    <View style={styles.title}>
      <View style={[styles.name, {flexBasis: MIN_NAME_WIDTH * fontScale}, isNameLong && styles.longName]}>
        <Text role="heading" variant={isNameLong ? 'cardTitle' : 'headline'} numberOfLines={2}>
          {client.name}
        </Text>
        {captionText !== '' && <Text {...captionProps}>{captionText}</Text>}
      </View>
      <ContactActions client={client} />
    </View>
  );
}

function ConsultationChip({client, today, isCompact}) {
  const navigation = useNavigation();
  const {title, formatConsent} = strings.clients.consultation;
  return (
    <Chip
      isCompact={isCompact}
      icon={client.consentDate ? 'clipboard-check-outline' : 'clipboard-text-outline'}
      label={client.consentDate ? formatConsent(formatShortDate(client.consentDate, today)) : title}
      onPress={() => navigation.navigate('Consultation', {clientId: client.id})}
    />
  );
}

function ArchivedNotice({client}) {
  const toggleArchived = useArchiveToggle(client);
  const {badge, notice, restore} = strings.clients.archive;
  return (
    <Notice
      tone="neutral"
      icon="archive-outline"
      title={badge}
      message={notice}
      action={{label: restore, onPress: toggleArchived}}
    />
  );
}

/**
 * Who the client is, and what needs attention before a treatment.
 *
 * @param {{client: import('../../../Types').Client, records: import('../../../Types').ClientRecords}} props
 */
export function ClientProfile({client, records}) {
  const today = useToday();
  const isCompact = useIsSmallPhone();
  // "Mark as none known" takes the position of Restore.
  useDoubleTapGuard(client.isArchived);
  return (
    <>
      <View>
        <ClientTitle client={client} today={today} />
        <View style={styles.chips}>
          <ChipRow isWrapped>
            <ConsultationChip client={client} today={today} isCompact={isCompact} />
            <PatchTestChip clientId={client.id} records={records} isCompact={isCompact} />
          </ChipRow>
        </View>
      </View>
      {client.isArchived && <ArchivedNotice client={client} />}
      <ReactionNotices records={records} />
      <AllergyCheckLine client={client} records={records} />
      <SupersededValues entity="client" record={client} />
      <SupersededRecordNotice clientId={client.id} records={records} />
      <RejectionNotice recordId={client.id} />
    </>
  );
}

const styles = StyleSheet.create({
  title: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm},
  name: {flexGrow: 1, flexShrink: 1},
  longName: {flexBasis: '100%'},
  // A chip's touch target extends past its outline.
  chips: {marginTop: SPACING.xs, marginBottom: -SPACING.xs},
});
