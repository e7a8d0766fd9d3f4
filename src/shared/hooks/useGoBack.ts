import { useCallback } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';

/** A screen opened by its URL may have nothing behind it, and then leads home. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(
    () =>
      navigation.canGoBack()
        ? navigation.goBack()
        : navigation.dispatch(StackActions.replace('Home')),
    [navigation],
  );
}
