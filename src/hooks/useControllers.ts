import { useContext } from 'react';
import { AppContext, type AppContextValue } from '../context/AppContext';

export function useControllers(): AppContextValue {
  const value = useContext(AppContext);
  if (value === null) {
    throw new Error('useControllers was called outside AppContext');
  }
  return value;
}
