import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that closes the calling route. Once it is closed, further calls do nothing. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return useCallback(() => {
    const state = navigation.getState();
    if (state?.routes.some(route => route.key === key)) {
      navigation.dispatch({ ...StackActions.pop(), source: key, target: state.key });
    }
  }, [key, navigation]);
}
