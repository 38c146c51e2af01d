import {MODAL_SCREEN_OPTIONS} from '../components/screenOptions';
import {PaywallScreen} from './PaywallScreen';

export const billingScreens = [{name: 'Paywall', component: PaywallScreen, options: MODAL_SCREEN_OPTIONS}];
