import { createContext } from 'react';
import type { Controllers } from '../controllers/createControllers';
import type { AppServices } from '../services/AppServices';

/** Stable objects only: changing state is read from the controllers' stores. */
export interface AppContextValue
  extends Controllers,
    Pick<AppServices, 'appInfo' | 'MapRenderer'> {}

export const AppContext = createContext<AppContextValue | null>(null);
