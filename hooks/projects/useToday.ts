import { startOfToday } from "date-fns/startOfToday";
import { useEffect, useState } from "react";
import { watchForeground } from "../../services/device";

/** Polled, since the clock or the time zone may change before midnight comes. */
const CHECK_MS = 60_000;

const today = () => startOfToday().getTime();

/** When the current day began. Redraws when that changes. */
export function useToday() {
  const [day, setDay] = useState(today);
  useEffect(() => {
    const check = () => setDay(today());
    const timer = setInterval(check, CHECK_MS);
    const stopWatching = watchForeground(check);
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, []);
  return day;
}
