import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

/** Returns the state of `store`, frozen while another screen covers this one. */
export function useStateWhileFocused<State>(store: StoreApi<State>): State {
  const isFocused = useIsFocused();
  const [state, setState] = useState(store.getState);
  useEffect(() => {
    if (isFocused) {
      setState(store.getState());
      return store.subscribe(setState);
    }
  }, [store, isFocused]);
  return state;
}
