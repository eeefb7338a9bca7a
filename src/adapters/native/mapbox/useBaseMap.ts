import { useEffect, useState } from 'react';
import { SERVICE_TIMEOUT_MS } from '../../../services/callWithTimeout';
import type { AppLifecycle, Connectivity } from '../../../services/device';
import type {
  BaseMapStatus,
  MapRendererProps,
} from '../../../services/MapRenderer';

export interface BaseMapDependencies {
  appLifecycle: AppLifecycle;
  connectivity: Connectivity;
}

type Status = Exclude<BaseMapStatus, 'tokenMissing'> | 'loading';

/** The error has no status field. The space keeps a tile's /401/ path from matching. */
const REFUSED_TOKEN_PATTERN = /\s40[13]\b/;

function failIfLoading(status: Status): Status {
  return status === 'loading' ? 'unreachable' : status;
}

/** Tracks whether the style of `colorScheme` is usable, and tries again on reconnect and on return. */
export function useBaseMap({
  appLifecycle,
  colorScheme,
  connectivity,
}: BaseMapDependencies & Pick<MapRendererProps, 'colorScheme'>) {
  const [status, setStatus] = useState<Status>('loading');
  const [requestedScheme, setRequestedScheme] = useState(colorScheme);
  // Each scheme is a separate download, and no overlay is drawn until it has loaded.
  if (colorScheme !== requestedScheme) {
    setRequestedScheme(colorScheme);
    setStatus('loading');
  }

  useEffect(() => {
    if (status === 'loading') {
      const timer = setTimeout(
        () => setStatus(failIfLoading),
        SERVICE_TIMEOUT_MS,
      );
      return () => clearTimeout(timer);
    }
    if (status === 'unreachable') {
      const retryIfPossible = () => {
        if (connectivity.isOnline() && appLifecycle.isForeground()) {
          setStatus('loading');
        }
      };
      const unsubscribers = [appLifecycle, connectivity].map(source =>
        source.subscribe(retryIfPossible),
      );
      return () => unsubscribers.forEach(unsubscribe => unsubscribe());
    }
  }, [status, appLifecycle, connectivity]);

  return {
    status,
    handleStyleLoaded: () =>
      setStatus(current => (current === 'loading' ? 'ready' : current)),
    /** After the style has loaded, a failed tile leaves the last drawn tiles in place. */
    handleLoadingError: (payload?: { error?: string }) =>
      setStatus(
        REFUSED_TOKEN_PATTERN.test(payload?.error ?? '')
          ? 'tokenRefused'
          : failIfLoading,
      ),
  };
}
