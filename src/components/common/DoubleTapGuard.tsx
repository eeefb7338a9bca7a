import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's limit for the gap between the taps of a double tap. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/**
 * Covers its parent for a moment after mounting. Controls that have just replaced a
 * tapped one then miss the second tap of a double tap.
 */
export function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  // A view that draws nothing is otherwise left out of the native hierarchy.
  return (
    isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
