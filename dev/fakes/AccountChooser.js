import {useState} from 'react';
import {Button} from '../../js/components/Button';
import {ListCard} from '../../js/components/ListCard';
import {ListRow} from '../../js/components/ListRow';
import {Sheet} from '../../js/components/Sheet';
import {TextField} from '../../js/components/TextField';
import {isValidEmail} from '../../js/domain/contactFields';
import {createFreePlanSeedData, createStudioSeedData} from '../seed/seedData';

// The state is inside the sheet's portal. From outside, each value would arrive a render late and move the cursor.
function EmailForm({onSelect}) {
  const [email, setEmail] = useState('');
  return (
    <>
      <TextField label="Any email" autoCapitalize="none" inputMode="email" value={email} onChangeText={setEmail} />
      <Button label="Use this email" isDisabled={!isValidEmail(email)} onPress={() => onSelect({email})} />
    </>
  );
}

/**
 * The test logins.
 *
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {(account: {email: string, seedData?: object} | null) => void} props.onSelect Null when dismissed.
 */
export function AccountChooser({isVisible, onSelect}) {
  return (
    <Sheet isVisible={isVisible} title="Choose a test account" onDismiss={() => onSelect(null)}>
      <ListCard>
        <ListRow
          icon="storefront-outline"
          title="Sample studio"
          description="Pro, with 40 clients"
          onPress={() => onSelect({email: 'studio@example.com', seedData: createStudioSeedData()})}
        />
        <ListRow
          icon="account-multiple-outline"
          title="Free plan"
          description="5 clients, one with 10 sets"
          onPress={() => onSelect({email: 'free@example.com', seedData: createFreePlanSeedData()})}
        />
        <ListRow
          icon="account-plus-outline"
          title="New account"
          description="Empty each time"
          onPress={() => onSelect({email: `new-${Date.now().toString(36)}@example.com`})}
        />
      </ListCard>
      <EmailForm onSelect={onSelect} />
    </Sheet>
  );
}
