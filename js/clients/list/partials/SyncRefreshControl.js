import {RefreshControl} from 'react-native';
import {useManualSync} from '../../../syncStatus/useManualSync';
import {useTheme} from '../../../theme';

/** Pull to refresh. On Android, the scroll view passes itself as `children`, with a `style`. */
export function SyncRefreshControl(refreshControlProps) {
  const {colors} = useTheme();
  const {isSyncing, startSync} = useManualSync();
  return (
    <RefreshControl
      refreshing={isSyncing}
      onRefresh={startSync}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      tintColor={colors.primary}
      {...refreshControlProps}
    />
  );
}
