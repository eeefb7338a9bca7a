import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

/** Opens a walk screen directly above the tabs. The caller must be a screen of the root stack. */
export function useWalkScreens() {
  const navigation = useNavigation();
  return useMemo(() => {
    function openAboveTabs(name: string, params?: object): void {
      navigation.dispatch(state =>
        CommonActions.reset({
          ...state,
          index: 1,
          routes: [state.routes[0], { name, params }],
        }),
      );
    }
    return {
      openActiveWalk: () => openAboveTabs('ActiveWalk'),
      openSummary: (walkId: string) => openAboveTabs('WalkSummary', { walkId }),
    };
  }, [navigation]);
}
