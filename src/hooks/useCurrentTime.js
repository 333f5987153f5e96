import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

/** Returns epoch milliseconds, and re-renders every `intervalMs`. */
export function useCurrentTime(intervalMs) {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setCurrentTime(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    // Timers are suspended while the app is in the background.
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [intervalMs]);

  return currentTime;
}
