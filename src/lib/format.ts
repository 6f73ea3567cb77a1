import { format } from "date-fns/format";
import { fr } from "date-fns/locale/fr";
import { parseISO } from "date-fns/parseISO";

import { formatHours, formatNumber } from "@/domain/french-numbers";

function formatDatePattern(isoDate: string, pattern: string): string {
  return format(parseISO(isoDate), pattern, { locale: fr }).replace(/^1 /, "1er ");
}

/** "8 janvier 2027" */
export function formatDate(isoDate: string): string {
  return formatDatePattern(isoDate, "d MMMM yyyy");
}

/** "décembre 2026". A bare year is returned unchanged. */
export function formatMonth(isoDate: string): string {
  return isoDate.includes("-") ? formatDatePattern(isoDate, "MMMM yyyy") : isoDate;
}

/** "45 s", "12 min" or "3 h 50". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : formatHours(minutes);
}

/** "04:32" */
export function formatCountdown(seconds: number): string {
  return [Math.floor(seconds / 60), seconds % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
}

export function formatPercentage(ratio: number): string {
  return `${Math.round(ratio * 100)} %`;
}

/** "1,5 point", "3 points": French uses the plural from 2. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${Math.abs(count) < 2 ? singular : plural}`;
}
