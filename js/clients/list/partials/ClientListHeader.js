import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {SyncStatusButton} from '../../../syncStatus/SyncStatusButton';
import {Text} from '../../../components/Text';
import {strings} from '../../../strings';

/** @param {{hasClients: boolean}} props */
export const ClientListHeader = memo(function ClientListHeader({hasClients}) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="screenTitle" maxFontSizeMultiplier={1.4} style={styles.title}>
        {strings.clients.list.title}
      </Text>
      <SyncStatusButton />
      {hasClients && (
        <IconButton
          icon="image-multiple-outline"
          label={strings.clients.gallery}
          onPress={() => navigation.navigate('Gallery')}
        />
      )}
      <IconButton
        icon="cog-outline"
        label={strings.clients.list.settings}
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', minHeight: 60, marginRight: -10},
  title: {flex: 1},
});
