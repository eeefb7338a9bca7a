import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Covers its parent for DOUBLE_TAP_TIMEOUT_MS after mounting, so that the second tap of
 * a double tap misses the button that the first tap revealed. Render it as the last child.
 */
export function DoubleTapGuard() {
  const [isActive, setActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />
  );
}
