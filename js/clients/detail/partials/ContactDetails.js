import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {IconButton} from '../../../components/IconButton';
import {ListCard} from '../../../components/ListCard';
import {ListRow} from '../../../components/ListRow';
import {MenuSheet} from '../../../components/MenuSheet';
import {useToast} from '../../../components/ToastProvider';
import {useOpenUrl} from '../../../components/useOpenUrl';
import {usePlatform} from '../../../context';
import {listClientFields} from '../../../domain/clientFields';
import {strings} from '../../../strings';
import {SPACING, useTheme} from '../../../theme';
import {getContactUrls} from '../contactUrls';

const ACTION_ICONS = {call: 'phone-outline', text: 'message-outline', email: 'email-outline', profile: 'at'};

/** @returns The `ListRow` props of each contact field of `client`, which a press copies. */
function useContactRows(client) {
  const {clipboard, logger} = usePlatform();
  const showToast = useToast();
  const {formatCopy, formatCopied, copyFailed} = strings.clients.contact;

  async function copyField({label, value}) {
    try {
      await clipboard.copyText(value);
      showToast(formatCopied(label));
    } catch (error) {
      logger.logError('copy a contact field', error);
      showToast(copyFailed);
    }
  }

  return listClientFields(client, 'contact').map(field => ({
    title: field.value,
    description: field.label,
    'aria-label': formatCopy(field),
    trailing: <Icon name="content-copy" size={20} color="primary" />,
    onPress: () => copyField(field),
  }));
}

/** @param {{client: import('../../../Types').Client, isVisible: boolean, onDismiss: () => void}} props */
export function ContactSheet({client, ...sheetProps}) {
  return <MenuSheet title={strings.clients.contact.title} items={useContactRows(client)} {...sheetProps} />;
}

/** @param {{client: import('../../../Types').Client}} props */
export function ContactCard({client}) {
  const rows = useContactRows(client);
  if (rows.length === 0) {
    return null;
  }
  return (
    <ListCard>
      {rows.map(row => (
        <ListRow key={row.description} {...row} />
      ))}
    </ListCard>
  );
}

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
    <View style={styles.actions}>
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
  actions: {flexDirection: 'row', gap: SPACING.xs},
  action: {borderRadius: 14},
});
