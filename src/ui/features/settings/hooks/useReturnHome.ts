import { StackActions, useNavigation } from '@react-navigation/native';

import { useShowToast } from '@ui/shared/components';

/** Returns a function that closes every screen above Home, and shows `message` in a toast. */
export function useReturnHome(message: string): () => void {
  const navigation = useNavigation();
  const showToast = useShowToast();
  return () => {
    navigation.dispatch(StackActions.popTo('Home'));
    showToast({ message });
  };
}
