import {LIMITS} from '../api/generated/constants';
import {formatCount} from './formatCount';

const {freeClientCount, freeSetCountPerClient} = LIMITS;

export const billing = {
  getPro: 'Get Pro',
  restore: 'Restore purchase',
  activated: 'Lashfolio Pro is on. No more limits.',
  usage: {
    formatClients: clientCount =>
      clientCount > freeClientCount
        ? `${formatCount(clientCount, 'client')}, free limit ${freeClientCount}`
        : `${clientCount} of ${freeClientCount} clients`,
    formatSets: setCount =>
      setCount > freeSetCountPerClient
        ? `${formatCount(setCount, 'set')}, free limit ${freeSetCountPerClient}`
        : `${setCount} of ${freeSetCountPerClient} sets`,
  },
  plan: {
    free: 'Free plan',
    pro: 'Lashfolio Pro',
    active: 'Active',
    formatProUsage: clientCount => `${formatCount(clientCount, 'client')}, no limits`,
    overLimit: 'Every record stays yours to open and edit. Adding a client needs Pro.',
    manage: 'Manage subscription',
    manageFailed: 'Couldn’t open your subscriptions. Find them in your phone’s app store.',
  },
  paywall: {
    headings: {
      clients: {
        title: 'Make room for\nyour next client',
        reason: `You’ve reached the free limit of ${freeClientCount} clients.`,
      },
      sets: {
        title: 'Make room for\nher next set',
        reason: `This client is at the free limit of ${freeSetCountPerClient} sets.`,
      },
      none: {
        title: 'Room for every\nclient and set',
        reason: 'Let your book grow with your business.',
      },
    },
    benefit: 'Lashfolio\u00A0Pro removes both limits.',
    free: 'Free',
    pro: 'Pro',
    clients: 'Clients',
    setsPerClient: 'Sets per client',
    unlimited: 'Unlimited',
    formatComparison: (feature, freeLimit) => `${feature}: ${freeLimit} on Free, unlimited on Pro`,
    guarantee: 'If you cancel, you keep every record.',
    formatBuyLabel: displayPrice => `Buy Pro · ${displayPrice}\u00A0a\u00A0month`,
    loadingPrice: 'Checking the price…',
    buying: 'Confirming your purchase…',
    awaitingApproval: 'Waiting for approval',
    retryVerification: 'Turn on Pro',
    renewalTerms: 'Renews monthly until you cancel in the store.',
  },
  outcomes: {
    canceled: {title: 'Cancelled', message: 'You haven’t been charged.'},
    pending: {
      title: 'Your payment needs approval',
      message: 'Pro turns on by itself once it goes through. You can carry on in the meantime.',
    },
    notApproved: {
      title: 'Your payment hasn’t been approved',
      message: 'If it’s approved later, Pro turns on by itself. If it was declined, you can buy again.',
    },
    unverified: {
      title: 'You’ve paid, but Pro isn’t on yet',
      message: 'We couldn’t confirm it just now and will keep trying. You won’t pay twice.',
    },
    offline: {title: 'You’re offline', message: 'Connect to the internet to buy or restore Pro.'},
    unavailable: {
      title: 'Pro isn’t available right now',
      message: 'Check that you’re signed in to your phone’s app store and that purchases are allowed.',
    },
    failed: {title: 'That didn’t go through', message: 'Check your store account and payment method, then try again.'},
    timeout: {
      title: 'The store took too long to answer',
      message: 'Try again. If you were charged, Pro turns on by itself.',
    },
    invalidReceipt: {
      title: 'We couldn’t confirm this purchase',
      message: 'Try Restore purchase. If you were charged, your app store can refund you.',
    },
    notSubscribed: {
      title: 'Nothing to restore',
      message: 'This phone’s store account has no active Pro subscription.',
    },
    ownedByAnotherAccount: {
      title: 'Pro is on another account',
      message: 'Sign in to Lashfolio with the Google account you used when you subscribed.',
    },
  },
};
