import {StyleSheet, View} from 'react-native';
import {LockCover} from './LockCover';
import {useAppLock} from './useAppLock';

/** Hides `children` while the app is locked or in the app switcher. They stay mounted, so an open form keeps its input. */
export function AppLockGate({children}) {
  const {isLocked, isCovered, requestUnlock} = useAppLock();
  return (
    <>
      <View aria-hidden={isCovered} collapsable={false} style={styles.content}>
        {children}
      </View>
      {isCovered && <LockCover isLocked={isLocked} onUnlock={requestUnlock} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
