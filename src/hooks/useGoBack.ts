import { useNavigation } from '@react-navigation/native';

import { useAction } from './useAction';

/** Leaves the current screen. A double tap goes back once. */
export function useGoBack(): () => Promise<void> {
  return useAction(useNavigation().goBack).run;
}
