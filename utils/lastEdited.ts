import { format } from "date-fns/format";
import { isThisYear } from "date-fns/isThisYear";
import { isToday } from "date-fns/isToday";
import { isYesterday } from "date-fns/isYesterday";

/** "Today, 09:14", "Yesterday", "3 Jan" or "3 Jan 2025". */
export function lastEdited(time: string): string {
  if (isToday(time)) return format(time, "'Today', HH:mm");
  if (isYesterday(time)) return "Yesterday";
  return format(time, isThisYear(time) ? "d MMM" : "d MMM yyyy");
}
