import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { DoubleTapGuard } from '../common/DoubleTapGuard';

function GuardedScreen({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    <>
      {children}
      {isFocused && <DoubleTapGuard />}
    </>
  );
}

/** The `screenLayout` of every stack: a double tap never reaches the screen that it opens. */
export function renderScreenLayout({ children }: PropsWithChildren) {
  return <GuardedScreen>{children}</GuardedScreen>;
}
