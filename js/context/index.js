export {AccountProvider, useAccount} from './AccountProvider';
export {AppProvider, useConfig, usePlatform, useSession, useSessionManager} from './AppProvider';
export {
  useClient,
  useClientCount,
  useDraft,
  useDraftPhotos,
  useIsFirstSync,
  useLastSetSummary,
  useNotices,
  usePendingUploads,
  usePreference,
  useRejection,
  useRemainingClientCount,
  useSyncStatus,
  useUnsyncedItems,
  useUser,
} from './cachedValueHooks';
export {useClientRecords, useRecentValues, useSavedMaps} from './storedValueHooks';
