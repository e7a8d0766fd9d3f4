import { StackActions, useNavigation } from '@react-navigation/native';

/** Back to the list of doors, which has kept its place. */
export function useGoHome(): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.popTo('Home'));
}
