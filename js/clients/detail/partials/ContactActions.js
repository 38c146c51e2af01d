import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {useOpenUrl} from '../../../components/useOpenUrl';
import {strings} from '../../../strings';
import {SPACING, useTheme} from '../../../theme';
import {getContactUrls} from '../contactUrls';
import {ContactSheet} from './ContactDetails';

const ACTION_ICONS = {call: 'phone-outline', text: 'message-outline', email: 'email-outline', profile: 'at'};

/**
 * A long press shows the numbers and addresses themselves.
 *
 * @param {{client: import('../../../Types').Client}} props
 */
export function ContactActions({client}) {
  const {colors} = useTheme();
  const openUrl = useOpenUrl();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const actions = Object.entries(getContactUrls(client));
  if (actions.length === 0) {
    return null;
  }

  return (
    <View style={styles.row}>
      {actions.map(([actionName, url]) => (
        <IconButton
          key={actionName}
          icon={ACTION_ICONS[actionName]}
          label={strings.clients.contact.actions[actionName]}
          color="onPrimaryContainer"
          onPress={() => openUrl(url)}
          onLongPress={() => setIsSheetVisible(true)}
          style={[styles.action, {backgroundColor: colors.primaryContainer}]}
        />
      ))}
      <ContactSheet client={client} isVisible={isSheetVisible} onDismiss={() => setIsSheetVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: SPACING.xs},
  action: {borderRadius: 14},
});
