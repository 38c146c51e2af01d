import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {useAccount, useRemainingClientCount} from '../context';
import {countRemainingClients, countRemainingSets} from '../domain/freeLimits';

function createLimitChecks(store, navigation) {
  function canCreateClient() {
    return countRemainingClients({isPro: store.getUser().isPro, clientCount: store.getClientCount()}) > 0;
  }

  function canCreateSet(clientId) {
    const setCount = store.getLastSetSummary(clientId)?.setCount ?? 0;
    return countRemainingSets({isPro: store.getUser().isPro, setCount}) > 0;
  }

  function checkLimit(isAllowed, paywallParams) {
    if (!isAllowed) {
      navigation.navigate('Paywall', paywallParams);
    }
    return isAllowed;
  }

  function openRoute(isAllowed, limit, nextRoute) {
    if (checkLimit(isAllowed, {limit, nextRoute})) {
      navigation.navigate(nextRoute.name, nextRoute.params);
    }
  }

  return {
    checkClientLimit: () => checkLimit(canCreateClient(), {limit: 'clients'}),
    checkSetLimit: clientId => checkLimit(canCreateSet(clientId), {limit: 'sets'}),
    openNewClientForm: initialValues =>
      openRoute(canCreateClient(), 'clients', {name: 'ClientForm', params: {initialValues}}),
    openNewSetEditor: params => openRoute(canCreateSet(params.clientId), 'sets', {name: 'SetEditor', params}),
  };
}

/**
 * The limit check behind every way to create a client or a set.
 *
 * `openNewClientForm` and `openNewSetEditor` navigate to the form, or at the limit to the Paywall, which continues to
 * the form. `checkClientLimit` and `checkSetLimit` are for Save: at the limit they open the Paywall over the form and
 * return false.
 *
 * @returns {{
 *   openNewClientForm: (initialValues?: import('../Types').Fields) => void,
 *   openNewSetEditor: (params: {clientId: string, repeatSetId?: string}) => void,
 *   checkClientLimit: () => boolean,
 *   checkSetLimit: (clientId: string) => boolean,
 *   remainingClientCount: number,
 * }}
 */
export function useFreeLimits() {
  const navigation = useNavigation();
  const {store} = useAccount();
  const remainingClientCount = useRemainingClientCount();
  const limitChecks = useMemo(() => createLimitChecks(store, navigation), [store, navigation]);
  return {...limitChecks, remainingClientCount};
}
