import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

/** Closes the calling screen once `shouldClose` is true and no other screen covers it. */
export function useAutoClose(shouldClose) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (shouldClose && isFocused) {
      navigation.goBack();
    }
  }, [shouldClose, isFocused, navigation]);
}
