import { useEffect, useState, useSyncExternalStore } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

const NATIVE_DRIVER = Platform.OS !== 'web';

let reduced = false;
const listeners = new Set<() => void>();

function update(value: boolean) {
  reduced = value;
  listeners.forEach((listener) => listener());
}
void AccessibilityInfo.isReduceMotionEnabled().then(update);
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useReducedMotion = () => useSyncExternalStore(subscribe, () => reduced);

/** A value that springs from 0 to `target`, or jumps there when motion is reduced. */
export function useSpring(target: number): Animated.Value {
  const still = useReducedMotion();
  const [value] = useState(() => new Animated.Value(still ? target : 0));
  useEffect(() => {
    if (still) return value.setValue(target);
    const spring = Animated.spring(value, {
      toValue: target,
      speed: 16,
      bounciness: 0,
      useNativeDriver: NATIVE_DRIVER,
    });
    spring.start();
    return () => spring.stop();
  }, [still, target, value]);
  return value;
}

/** An opacity that slowly falls and rises. */
export function useBreath(): Animated.Value {
  const still = useReducedMotion();
  const [value] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (still) return;
    const to = (toValue: number) =>
      Animated.timing(value, { toValue, duration: 800, useNativeDriver: NATIVE_DRIVER });
    const loop = Animated.loop(Animated.sequence([to(0.45), to(1)]));
    loop.start();
    return () => loop.stop();
  }, [still, value]);
  return value;
}
