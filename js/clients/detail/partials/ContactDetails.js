import {Icon} from '../../../components/Icon';
import {ListCard} from '../../../components/ListCard';
import {ListRow} from '../../../components/ListRow';
import {MenuSheet} from '../../../components/MenuSheet';
import {useToast} from '../../../components/ToastProvider';
import {usePlatform} from '../../../context';
import {listClientFields} from '../../../domain/clientFields';
import {strings} from '../../../strings';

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
