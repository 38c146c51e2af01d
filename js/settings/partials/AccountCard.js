import {Avatar} from '../../components/Avatar';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {useUser} from '../../context';
import {strings} from '../../strings';
import {SummaryRow} from './SummaryRow';

export function AccountCard() {
  const {accountId, email} = useUser();
  return (
    <Card>
      <SummaryRow leading={<Avatar id={accountId} name={email} />} caption={strings.settings.signedInWithGoogle}>
        <Text variant="rowTitle" numberOfLines={1} ellipsizeMode="middle">
          {email}
        </Text>
      </SummaryRow>
    </Card>
  );
}
