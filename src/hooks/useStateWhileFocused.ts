import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';
import { shallow } from 'zustand/vanilla/shallow';

/**
 * Returns the fields that `selectFields` takes from `store`, frozen while another screen
 * covers this one. `selectFields` must keep its identity between renders.
 */
export function useStateWhileFocused<State, Fields>(
  store: StoreApi<State>,
  selectFields: (state: State) => Fields,
): Fields {
  const isFocused = useIsFocused();
  const [fields, setFields] = useState(() => selectFields(store.getState()));
  useEffect(() => {
    function updateFields(): void {
      const newFields = selectFields(store.getState());
      setFields(oldFields =>
        shallow(oldFields, newFields) ? oldFields : newFields,
      );
    }
    if (isFocused) {
      updateFields();
      return store.subscribe(updateFields);
    }
  }, [store, selectFields, isFocused]);
  return fields;
}
