import {useNavigation} from '@react-navigation/native';
import {Pressable, StyleSheet, View} from 'react-native';
import {Avatar} from '../../../components/Avatar';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useIsFirstSync, useLastSetSummary} from '../../../context';
import {formatPatchTest} from '../../../domain/setSummary';
import {joinDetails} from '../../../sets/joinDetails';
import {strings} from '../../../strings';
import {MIN_TOUCH_SIZE, SPACING, TEXT_VARIANTS} from '../../../theme';

const MAX_HEADLINE_LENGTH = 22;

// The one-line button extends up over the name to reach the minimum touch size.
const TOUCH_OVERLAP = MIN_TOUCH_SIZE - TEXT_VARIANTS.caption.lineHeight;

/**
 * The client's name, with the set count and latest patch test, which opens the patch test history.
 *
 * @param {{client: import('../../../Types').Client, clientRecords: {status: string, patchTests: object[]}}} props
 */
export function ClientTitle({client, clientRecords}) {
  const navigation = useNavigation();
  const summary = useLastSetSummary(client.id);
  const isFirstSync = useIsFirstSync();
  const arePatchTestsKnown = clientRecords.status === 'ready' && !isFirstSync;
  const [latestPatchTest] = clientRecords.patchTests;
  const {formatSetCount, noPatchTest} = strings.clients.detail;
  const patchTestText = latestPatchTest ? formatPatchTest(latestPatchTest) : noPatchTest;
  const captionParts = [
    summary && formatSetCount(summary.setCount),
    latestPatchTest || arePatchTestsKnown ? patchTestText : strings.clients.patchTests.title,
  ];
  const captionColor = latestPatchTest?.result === 'reacted' ? 'error' : 'onSurfaceVariant';

  return (
    <View style={styles.row}>
      <Avatar id={client.id} name={client.name} size={52} />
      <View style={styles.text}>
        <Text
          role="heading"
          variant={client.name.length > MAX_HEADLINE_LENGTH ? 'cardTitle' : 'headline'}
          numberOfLines={2}>
          {client.name}
        </Text>
        <Pressable
          role="button"
          onPress={() => navigation.navigate('PatchTests', {clientId: client.id})}
          style={({pressed}) => [styles.patchTestButton, pressed && styles.pressed]}>
          <Text variant="caption" color={captionColor} style={styles.caption}>
            {joinDetails(captionParts)}
          </Text>
          <Icon name="chevron-right" size={16} color={captionColor} />
        </Pressable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
  patchTestButton: {flexDirection: 'row', alignItems: 'center', marginTop: -TOUCH_OVERLAP, paddingTop: TOUCH_OVERLAP},
  pressed: {opacity: 0.6},
  caption: {flexShrink: 1},
});
