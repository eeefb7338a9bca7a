import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Product } from '../services/Billing';
import { getServiceErrorKind } from '../services/ServiceError';
import { useControllers } from './useControllers';

type ProductsState =
  | { status: 'loading' }
  | { status: 'ready'; products: Product[] }
  | { status: 'unreachable' | 'notConfigured' };

/** Loads the store's plans on mount, on `retry`, and when the connection changes. Loaded plans stay. */
export function useProducts() {
  const { deviceStatus, entitlement } = useControllers();
  const isOnline = useStore(deviceStatus.store, status => status.isOnline);
  const [state, setState] = useState<ProductsState>({ status: 'loading' });
  const [attemptCount, setAttemptCount] = useState(0);
  const isLoaded = state.status === 'ready';

  useEffect(() => {
    if (isLoaded) {
      return;
    }
    let isCurrent = true;
    entitlement
      .loadProducts()
      .then(
        (products): ProductsState =>
          products.length > 0
            ? { status: 'ready', products }
            : { status: 'notConfigured' },
        (error): ProductsState =>
          getServiceErrorKind(error) === 'notConfigured'
            ? { status: 'notConfigured' }
            : { status: 'unreachable' },
      )
      .then(result => isCurrent && setState(result));
    return () => {
      isCurrent = false;
    };
  }, [entitlement, isLoaded, isOnline, attemptCount]);

  function retry(): void {
    setState({ status: 'loading' });
    setAttemptCount(attemptCount + 1);
  }

  return { state, retry };
}
