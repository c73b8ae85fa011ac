import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restart: () => void;
}

/** Starts on mount, and follows the clock, so that time spent in another app counts. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.floor(Math.max(0, currentTime - startTime) / millisecondsInSecond);

  useEffect(() => {
    const intervalId = setInterval(() => setCurrentTime(Date.now()), millisecondsInSecond);
    return () => clearInterval(intervalId);
  }, []);

  return {
    remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds),
    restart: () => setStartTime(Date.now()),
  };
}
