import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useId} from 'react';
import {usePlatform} from '../../context';

/** Keeps the display on while the calling screen is focused. */
export function useKeepAwake() {
  const {keepAwake} = usePlatform();
  const tag = useId();
  useFocusEffect(
    useCallback(() => {
      keepAwake.activateTag(tag);
      return () => keepAwake.deactivateTag(tag);
    }, [keepAwake, tag]),
  );
}
