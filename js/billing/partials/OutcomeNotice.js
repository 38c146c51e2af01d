import {Notice} from '../../components/Notice';
import {strings} from '../../strings';

const APPEARANCES = {
  canceled: {tone: 'neutral', icon: 'information-outline'},
  notSubscribed: {tone: 'neutral', icon: 'information-outline'},
  notApproved: {tone: 'neutral', icon: 'information-outline'},
  pending: {tone: 'primary', icon: 'clock-outline'},
  unverified: {tone: 'warning', icon: 'clock-outline'},
  offline: {tone: 'warning', icon: 'cloud-off-outline'},
  unavailable: {tone: 'warning', icon: 'storefront-outline'},
  ownedByAnotherAccount: {tone: 'warning', icon: 'account-outline'},
  failed: {tone: 'error', icon: 'credit-card-remove-outline'},
  timeout: {tone: 'error', icon: 'timer-sand'},
  invalidReceipt: {tone: 'error', icon: 'alert-circle-outline'},
};

/** @param {{outcome: keyof typeof APPEARANCES, isPinned?: boolean, style?: import('../../Types').Style}} props */
export function OutcomeNotice({outcome, isPinned, style}) {
  const {title, message} = strings.billing.outcomes[outcome];
  return (
    <Notice isAnnounced title={title} message={message} isPinned={isPinned} style={style} {...APPEARANCES[outcome]} />
  );
}
