import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const STEP_COUNT = 16;
const STEP_INTERVAL_MS = 40;

/** Returns an integer that moves from `initialValue` to each new `targetValue`. */
export function useCountUp(
  targetValue: number,
  initialValue = targetValue,
): number {
  const isMotionReduced = useReducedMotion();
  const [shownValue, setShownValue] = useState(initialValue);
  const previousTarget = useRef(initialValue);

  useEffect(() => {
    const startValue = previousTarget.current;
    previousTarget.current = targetValue;
    if (isMotionReduced || startValue === targetValue) {
      return;
    }
    let stepIndex = 0;
    const timer = setInterval(() => {
      stepIndex += 1;
      const progress = stepIndex / STEP_COUNT;
      setShownValue(
        Math.round(startValue + (targetValue - startValue) * progress),
      );
      if (stepIndex === STEP_COUNT) {
        clearInterval(timer);
      }
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [targetValue, isMotionReduced]);

  return isMotionReduced ? targetValue : shownValue;
}
