import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

// The native query is asynchronous. Without the last result, a sheet would animate its first frames.
let lastKnownValue = false;

export function useReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(lastKnownValue);

  useEffect(() => {
    const updateValue = (value: boolean) => {
      lastKnownValue = value;
      if (value !== isEnabled) {
        setIsEnabled(value);
      }
    };
    AccessibilityInfo.isReduceMotionEnabled().then(updateValue);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', updateValue);
    return () => subscription.remove();
  }, [isEnabled]);

  return isEnabled;
}
