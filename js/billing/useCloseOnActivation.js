import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useToast} from '../components/ToastProvider';
import {usePlatform, useUser} from '../context';
import {strings} from '../strings';

/**
 * Leaves the Paywall once the account has Pro, whether from a purchase, a late approval or another device.
 *
 * @param {{name: string, params?: object}} [nextRoute] The blocked route. Without one the Paywall only closes.
 */
export function useCloseOnActivation(nextRoute) {
  const navigation = useNavigation();
  const {haptics} = usePlatform();
  const {isPro} = useUser();
  const showToast = useToast();

  useEffect(() => {
    if (!isPro || !navigation.isFocused()) {
      return;
    }
    haptics.triggerSuccess();
    showToast(strings.billing.activated);
    if (nextRoute) {
      navigation.replace(nextRoute.name, nextRoute.params);
    } else {
      navigation.goBack();
    }
  }, [haptics, isPro, navigation, nextRoute, showToast]);
}
