import {useEffect, useState} from 'react';

/** Returns epoch milliseconds, and re-renders every `intervalMs`. */
export function useCurrentTime(intervalMs) {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return currentTime;
}
