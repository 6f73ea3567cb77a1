import { useCallback, useEffect, useState } from "react";

import { toCalendarDay, type CalendarDay } from "@/domain/calendar";
import { useServices } from "@/lib/services";

import { useAppStateChange } from "./use-app-state-change";

const REFRESH_INTERVAL_MS = 60_000;

/** Returns the phone's calendar day, and follows midnight and time zone changes. */
export function useToday(): CalendarDay {
  const { getNow } = useServices();
  const [today, setToday] = useState(() => toCalendarDay(getNow()));
  const refreshDay = useCallback(() => setToday(toCalendarDay(getNow())), [getNow]);

  useAppStateChange(refreshDay);
  useEffect(() => {
    const intervalId = setInterval(refreshDay, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [refreshDay]);
  return today;
}
