// Instants are stored in UTC and shown in the facility's zone. Nothing here reads a clock.
import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

export type Instant = string | number | Date;

const DAY = "YYYY-MM-DD";
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat("en-US", {
      timeZone,
      hour12: false,
      year: "numeric",
      month: "numeric",
      day: "numeric",
      hour: "numeric",
      minute: "numeric",
      second: "numeric",
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/** What the facility's wall clock read. dayjs's own zone plugin gets this wrong on Hermes. */
function wallClock(at: Instant, timeZone: string): dayjs.Dayjs {
  const figures = formatterFor(timeZone).format(new Date(at)).match(/\d+/g) ?? [];
  const [month = 1, date, year = 1970, hour = 0, minute, second] = figures.map(Number);
  return dayjs.utc(Date.UTC(year, month - 1, date, hour % 24, minute, second));
}

/** `pattern` is a dayjs format. */
export const formatInZone = (at: Instant, timeZone: string, pattern: string): string =>
  wallClock(at, timeZone).format(pattern);

export const dayInZone = (at: Instant, timeZone: string) => formatInZone(at, timeZone, DAY);

export const formatTime = (at: Instant, timeZone: string) => formatInZone(at, timeZone, "h:mm A");

export const formatDateTime = (at: Instant, timeZone: string) =>
  formatInZone(at, timeZone, "MMM D, YYYY, h:mm A");

/** The time alone for the facility's today, and with its date otherwise. */
export function formatRecent(at: Instant, timeZone: string, now: Instant): string {
  const isToday = dayInZone(at, timeZone) === dayInZone(now, timeZone);
  return isToday ? formatTime(at, timeZone) : formatInZone(at, timeZone, "MMM D, h:mm A");
}

export const formatDay = (day: string): string => dayjs.utc(day).format("MMM D, YYYY");

export const addDays = (day: string, days: number): string =>
  dayjs.utc(day).add(days, "day").format(DAY);

export const daysBetween = (from: string, to: string): number =>
  dayjs.utc(to).diff(dayjs.utc(from), "day");

export const mondayOf = (day: string): string => addDays(day, -((dayjs.utc(day).day() + 6) % 7));

/** Never negative, since a phone's clock can be set back in the middle of a walk. */
export const elapsedSeconds = (from: Instant, to: Instant): number =>
  Math.max(0, Math.floor((new Date(to).getTime() - new Date(from).getTime()) / 1000));

/** As a stopwatch shows it: `18:42`, or `1:05:09`. */
export function formatTimer(seconds: number): string {
  const hours = Math.floor(seconds / 3600);
  const rest = dayjs.utc(seconds * 1000).format(hours ? "mm:ss" : "m:ss");
  return hours ? `${hours}:${rest}` : rest;
}

export function formatDuration(seconds: number): string {
  if (seconds < 60) return `${seconds} s`;
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}
