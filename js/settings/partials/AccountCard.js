import {StyleSheet, View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {useUser} from '../../context';
import {strings} from '../../strings';
import {SPACING} from '../../theme';

export function AccountCard() {
  const {accountId, email} = useUser();
  return (
    <Card style={styles.card}>
      <Avatar id={accountId} name={email} />
      <View style={styles.text}>
        <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {strings.settings.signedInWithGoogle}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
  text: {flex: 1},
});
