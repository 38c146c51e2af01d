/** The icon and tone of each sync state. */
export const SYNC_STATE_APPEARANCE = {
  upToDate: {icon: 'cloud-check-outline', tone: 'primary'},
  syncing: {icon: 'cloud-sync-outline', tone: 'primary'},
  offline: {icon: 'cloud-off-outline', tone: 'warning'},
  pending: {icon: 'cloud-clock-outline', tone: 'warning'},
  rejected: {icon: 'cloud-alert', tone: 'warning'},
};
