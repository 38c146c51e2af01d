import dayjs from 'dayjs';
import {formatLongDate, getToday, toCalendarDate} from '../domain/dates';
import {strings} from '../strings';

const {states, failureReasons} = strings.syncStatus;

const STATE_APPEARANCES = {
  upToDate: {icon: 'cloud-check-outline', tone: 'primary'},
  syncing: {icon: 'cloud-sync-outline', tone: 'primary'},
  draft: {icon: 'cloud-outline', tone: 'neutral'},
  offline: {icon: 'cloud-off-outline', tone: 'warning'},
  pending: {icon: 'cloud-clock-outline', tone: 'warning'},
  failed: {icon: 'cloud-alert', tone: 'warning'},
  rejected: {icon: 'cloud-alert', tone: 'warning'},
};

/** @returns {string} For example "today at 14:05" or "on 3 Jan 2027 at 09:30". */
export function formatMoment(timestamp) {
  const date = toCalendarDate(new Date(timestamp));
  return strings.syncStatus.formatMoment(
    date === getToday() ? null : formatLongDate(date),
    dayjs(timestamp).format('HH:mm'),
  );
}

/**
 * @param {import('../sync/syncStatus').SyncStatus} syncStatus
 * @returns {{icon: string, tone: string, summary: string, title: string, message: string, lastSuccess: string | null}}
 */
export function describeSyncStatus({state, failureReason, lastSyncAt, hasUnsyncedWork}) {
  const {formatLastSync, formatPartialSync} = strings.syncStatus;
  const formatLastSuccess = hasUnsyncedWork ? formatPartialSync : formatLastSync;
  return {
    ...STATE_APPEARANCES[state],
    ...states[state],
    ...((state === 'failed' || state === 'offline') && failureReasons[failureReason]),
    lastSuccess: lastSyncAt && formatLastSuccess(formatMoment(lastSyncAt)),
  };
}

/**
 * @param {{errorCode: string | null}} upload A pending or failed upload whose last attempt failed.
 * @returns {string} The reason, in the user's words.
 */
export function describeUploadError({errorCode}) {
  const {uploadErrors, transientUploadErrors} = strings.photos;
  return uploadErrors[errorCode] ?? transientUploadErrors[errorCode] ?? transientUploadErrors.server_error;
}
