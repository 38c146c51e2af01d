import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {AllergyBanner} from '../../../allergies/AllergyBanner';
import {SetWarnings} from '../../../allergies/SetWarnings';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Footer} from '../../../components/Footer';
import {NoteQuote} from '../../../components/NoteQuote';
import {Notice} from '../../../components/Notice';
import {useIsTablet} from '../../../components/Screen';
import {ScrollContent} from '../../../components/ScrollContent';
import {Text} from '../../../components/Text';
import {usePlatform} from '../../../context';
import {LASH_SET_FIELDS} from '../../../domain/lashSetFields';
import {isExtensionSet} from '../../../domain/setSummary';
import {TraysCard} from '../../../lashMap/TraysCard';
import {isMapEmpty} from '../../../lashMap/zones';
import {PhotoGrid} from '../../../photos/PhotoGrid';
import {strings} from '../../../strings';
import {RejectionNotice} from '../../../syncStatus/RejectionNotice';
import {SupersededValues} from '../../../syncStatus/SupersededValues';
import {SPACING} from '../../../theme';
import {LiftTiles} from '../../LiftTiles';
import {useRepeatSet} from '../../useRepeatSet';
import {DetailsCard} from './DetailsCard';
import {NoMapCard, PhoneMapSection, TabletMapSection} from './MapSection';
import {SetDetailHeader} from './SetDetailHeader';

/** Keeps the display on while the calling screen is focused. */
function useKeepAwake() {
  const {keepAwake} = usePlatform();
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activateTag(tag);
      return () => keepAwake.deactivateTag(tag);
    }, [keepAwake, tag]),
  );
}

function LiftCard({lashSet: {lift, tint}}) {
  return (
    <Card style={styles.liftCard}>
      {lift && (
        <Text role="heading" variant="cardTitle">
          {LASH_SET_FIELDS.lift.label}
        </Text>
      )}
      <LiftTiles lift={lift} tint={tint} />
    </Card>
  );
}

/**
 * @param {object} props
 * @param {import('../../../Types').Client} props.client
 * @param {import('../../../Types').ClientRecords} props.records
 * @param {import('../../../Types').LashSet} props.lashSet One of `records`.
 * @param {() => void} props.onRemoved Called when this device has deleted or moved the set.
 */
export function SetDetailContent({client, records, lashSet, onRemoved}) {
  const navigation = useNavigation();
  const repeatSet = useRepeatSet(client.id);
  const isTablet = useIsTablet();
  useKeepAwake();

  const {id, map, lift, tint, notes, reactionDetails} = lashSet;
  const photos = records.photosBySetId.get(id);
  const hasMap = !isMapEmpty(map);
  const routeParams = {clientId: client.id, lashSetId: id};
  const openSetEditor = () => navigation.navigate('SetEditor', routeParams);
  const openReactionForm = () => navigation.navigate('ReactionForm', routeParams);

  const note = notes && <NoteQuote label={strings.sets.nextTime} text={notes} />;
  const hasLift = Boolean(lift || tint);
  const isMapMissing = !hasMap && isExtensionSet(lashSet);
  const hasTraysBesidePhotos = hasMap && isTablet;
  const MapSection = isTablet ? TabletMapSection : PhoneMapSection;
  const columnStyle = [styles.column, isTablet && styles.tabletColumn];

  return (
    <>
      <SetDetailHeader
        client={client}
        lashSet={lashSet}
        photoCount={photos.length}
        onEdit={openSetEditor}
        onRecordReaction={openReactionForm}
        onRemoved={onRemoved}
      />
      <AllergyBanner client={client} />
      <ScrollContent>
        {reactionDetails && (
          <Notice
            icon="alert"
            title={LASH_SET_FIELDS.reactionDetails.label}
            message={reactionDetails}
            action={{label: strings.setDetail.reaction.editShort, onPress: openReactionForm}}
          />
        )}
        <SetWarnings client={client} records={records} lashSet={lashSet} />
        <SupersededValues entity="lashSet" record={lashSet} />
        <RejectionNotice recordId={id} />
        {hasMap ? <MapSection lashSet={lashSet} note={note} /> : note}
        <View style={[styles.column, isTablet && styles.tabletRow]}>
          {(hasLift || hasTraysBesidePhotos || isMapMissing) && (
            <View style={columnStyle}>
              {hasLift && <LiftCard lashSet={lashSet} />}
              {hasTraysBesidePhotos && <TraysCard map={map} />}
              {isMapMissing && <NoMapCard onAddMap={openSetEditor} />}
            </View>
          )}
          <View style={columnStyle}>
            <PhotoGrid {...routeParams} photos={photos} />
          </View>
        </View>
        <DetailsCard lashSet={lashSet} />
      </ScrollContent>
      <Footer>
        <Button
          icon="repeat"
          label={strings.setDetail.repeat}
          onPress={() => repeatSet(id)}
          style={isTablet && styles.tabletButton}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  liftCard: {gap: SPACING.sm, paddingVertical: SPACING.lg},
  column: {gap: SPACING.md},
  tabletRow: {flexDirection: 'row'},
  tabletColumn: {flex: 1},
  tabletButton: {alignSelf: 'flex-end', minWidth: 320},
});
