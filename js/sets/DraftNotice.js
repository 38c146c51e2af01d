import {useIsFocused, useNavigation} from '@react-navigation/native';
import {Notice} from '../components/Notice';
import {useClient, useDraft} from '../context';
import {strings} from '../strings';
import {getDraftRouteParams} from './getDraftRouteParams';

/** Offers to continue the set that was open when the app was last closed. Renders nothing without a draft. */
export function DraftNotice() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const draft = useDraft();
  const client = useClient(draft?.clientId);
  if (!client || !isFocused) {
    return null;
  }

  const openDraft = () => navigation.navigate('SetEditor', getDraftRouteParams(draft));
  return (
    <Notice
      tone="primary"
      icon="pencil-outline"
      title={strings.sets.draft.title}
      message={client.name}
      action={{label: strings.sets.draft.continue, onPress: openDraft}}
    />
  );
}
