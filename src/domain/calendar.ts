import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** A local date as `yyyy-MM-dd`. It keeps its meaning when the time zone changes. */
export type CalendarDay = string;

export function toTimestamp(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

export function toCalendarDay(time: Date | number | string): CalendarDay {
  return lightFormat(new Date(time), "yyyy-MM-dd");
}

export function addCalendarDays(day: CalendarDay, dayCount: number): CalendarDay {
  return toCalendarDay(addDays(parseISO(day), dayCount));
}

export function countDaysBetween(startDay: CalendarDay, endDay: CalendarDay): number {
  return differenceInCalendarDays(parseISO(endDay), parseISO(startDay));
}
