import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

/** "Today, 09:14", "Yesterday", "3 Jan" or "3 Jan 2025". */
export function lastEdited(time: string, today: number): string {
  const daysAgo = differenceInCalendarDays(today, time);
  if (daysAgo === 0) return format(time, "'Today', HH:mm");
  if (daysAgo === 1) return "Yesterday";
  return format(time, isSameYear(time, today) ? "d MMM" : "d MMM yyyy");
}
