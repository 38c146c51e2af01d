import {createStore, useStore} from 'zustand';
import {MenuSheet} from '../../js/components/MenuSheet';
import {createFakeBilling} from '../billing.fake';

const STATUS_KEY = 'status';

const PURCHASE_CHOICES = [
  {icon: 'check-circle-outline', title: 'Subscribe', value: 'success'},
  {icon: 'clock-outline', title: 'Ask for approval', value: 'pending'},
  {icon: 'credit-card-remove-outline', title: 'Decline the payment', value: 'failed'},
  {icon: 'timer-alert-outline', title: 'Time out', value: 'timeout'},
  {icon: 'close-circle-outline', title: 'Cancel', value: 'canceled'},
];

function listManagementChoices(fakeBilling, {state, receipt}) {
  function createProductChoice(icon, title, response) {
    return {icon, title, value: () => fakeBilling.setResponse('getProduct', response)};
  }

  return [
    state === 'pending' && {
      icon: 'check-circle-outline',
      title: 'Approve the payment',
      value: fakeBilling.approvePurchase,
    },
    receipt?.startsWith('dev:active:') && {
      icon: 'calendar-remove-outline',
      title: 'End the subscription',
      value: fakeBilling.expirePurchase,
    },
    createProductChoice('store-check-outline', 'Keep Pro on sale', 'success'),
    createProductChoice('store-remove-outline', 'Take Pro off sale', 'unavailable'),
    createProductChoice('store-clock-outline', 'Stop answering price requests', 'no_response'),
  ].filter(Boolean);
}

/**
 * Wraps the billing fake in a sheet that replaces the app store's payment and subscription pages. Like a
 * real purchase, a sandbox one belongs to the device and outlives a restart or a sign-out.
 *
 * @param {{createStorage: Function}} platform
 * @returns {{billing: import('../../js/platform/billing').Billing, SandboxSheet: import('react').ComponentType}}
 */
export function createSandboxBilling({createStorage}) {
  const storage = createStorage('sandboxBilling');
  const fakeBilling = createFakeBilling(status => storage.setMany({[STATUS_KEY]: JSON.stringify(status)}));
  const sheetStore = createStore(() => ({isVisible: false, items: []}));

  storage.getMany([STATUS_KEY]).then(({[STATUS_KEY]: storedStatus}) => {
    if (storedStatus) {
      fakeBilling.emitStatus(JSON.parse(storedStatus));
    }
  });

  /** Resolves with the `value` of the pressed choice, or with undefined when the sheet is dismissed. */
  function requestChoice(title, choices) {
    return new Promise(resolve => {
      sheetStore.setState({
        title,
        isVisible: true,
        items: choices.map(({value, ...item}) => ({...item, onPress: () => resolve(value)})),
        onDismiss() {
          sheetStore.setState({isVisible: false});
          // MenuSheet calls onDismiss before the pressed item's onPress.
          queueMicrotask(resolve);
        },
      });
    });
  }

  const billing = {
    ...fakeBilling,
    async purchase(accountId) {
      const response = await requestChoice('Sandbox purchase', PURCHASE_CHOICES);
      fakeBilling.setResponse('purchase', response ?? 'canceled');
      return fakeBilling.purchase(accountId);
    },
    async manage() {
      const choices = listManagementChoices(fakeBilling, await fakeBilling.getStatus());
      const runCommand = await requestChoice('Sandbox store', choices);
      runCommand?.();
    },
  };

  function SandboxSheet() {
    return <MenuSheet {...useStore(sheetStore)} />;
  }

  return {billing, SandboxSheet};
}
