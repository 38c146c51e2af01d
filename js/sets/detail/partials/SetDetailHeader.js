import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {MenuSheet} from '../../../components/MenuSheet';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {Text} from '../../../components/Text';
import {useToday} from '../../../components/useToday';
import {formatShortDate} from '../../../domain/dates';
import {getSetTitle, getSetTypeLabel, getVisitLabel} from '../../../domain/setSummary';
import {isMapEmpty} from '../../../lashMap/zones';
import {strings} from '../../../strings';
import {MAX_BAR_FONT_SCALE, SPACING} from '../../../theme';
import {joinDetails} from '../../joinDetails';
import {useDeleteLashSet} from '../../useDeleteLashSet';
import {MoveSetSheet} from './MoveSetSheet';
import {ShareMapSheet} from './ShareMapSheet';

// Below this width, at the default text size, the client's name takes a line of its own.
const MIN_SINGLE_LINE_WIDTH = 380;

const CAPTION_PROPS = {variant: 'caption', color: 'onSurfaceVariant', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE};

/** The date and the type appear nowhere else on the screen, so only the client's name is shortened. */
function Title({client, lashSet}) {
  const today = useToday();
  const {width, fontScale} = useWindowDimensions();
  const isSingleLine = width / fontScale >= MIN_SINGLE_LINE_WIDTH;
  const visit = strings.setDetail.formatVisit(getSetTypeLabel(lashSet.type), getVisitLabel(lashSet));
  return (
    <View style={styles.title}>
      <Text role="heading" variant="rowTitle" numberOfLines={2} maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {getSetTitle(lashSet)}
      </Text>
      <View accessible style={isSingleLine && styles.subtitleRow}>
        <Text {...CAPTION_PROPS} numberOfLines={1} style={styles.clientName}>
          {client.name}
        </Text>
        {isSingleLine && <Text {...CAPTION_PROPS}>·</Text>}
        <Text {...CAPTION_PROPS} style={styles.visit}>
          {joinDetails([formatShortDate(lashSet.date, today), visit])}
        </Text>
      </View>
    </View>
  );
}

export function SetDetailHeader({client, lashSet, photoCount, onEdit, onRecordReaction, onRemoved}) {
  const [visibleSheet, setVisibleSheet] = useState(null);
  const deleteLashSet = useDeleteLashSet();
  const hasMap = !isMapEmpty(lashSet.map);
  const closeSheet = () => setVisibleSheet(null);
  const handleDelete = () => deleteLashSet(lashSet, photoCount, onRemoved);

  const {share, reaction, move} = strings.setDetail;
  const menuItems = [
    hasMap && {title: share.action, icon: 'share-variant-outline', onPress: () => setVisibleSheet('share')},
    {
      title: lashSet.reactionDetails ? reaction.edit : reaction.record,
      icon: 'alert-outline',
      onPress: onRecordReaction,
    },
    {title: move.action, icon: 'account-arrow-right-outline', onPress: () => setVisibleSheet('move')},
    {title: strings.setDetail.delete, icon: 'trash-can-outline', isDestructive: true, onPress: handleDelete},
  ].filter(Boolean);

  return (
    <>
      <ScreenHeader
        actions={
          <>
            <IconButton icon="pencil-outline" label={strings.setDetail.edit} onPress={onEdit} />
            <IconButton icon="dots-vertical" label={strings.common.more} onPress={() => setVisibleSheet('menu')} />
          </>
        }>
        <Title client={client} lashSet={lashSet} />
      </ScreenHeader>
      <MenuSheet
        isVisible={visibleSheet === 'menu'}
        title={getSetTitle(lashSet)}
        items={menuItems}
        onDismiss={closeSheet}
      />
      {hasMap && (
        <ShareMapSheet
          isVisible={visibleSheet === 'share'}
          map={lashSet.map}
          lashSetType={lashSet.type}
          onDismiss={closeSheet}
        />
      )}
      <MoveSetSheet
        isVisible={visibleSheet === 'move'}
        client={client}
        lashSet={lashSet}
        onMoved={onRemoved}
        onDismiss={closeSheet}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: {paddingBottom: SPACING.xs},
  subtitleRow: {flexDirection: 'row', gap: SPACING.xs},
  visit: {flexShrink: 0},
  clientName: {flexShrink: 1},
});
