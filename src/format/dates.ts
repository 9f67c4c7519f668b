import { millisecondsInMinute } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';
import i18next from 'i18next';

/** A string is ISO 8601. Output is in the device's time zone. */
type DateInput = Date | string;

// parseISO reads a date without a time as local midnight; `new Date` would read it as UTC.
function parseDate(date: DateInput): Date {
  return typeof date === 'string' ? parseISO(date) : date;
}

/** "18:30" */
export function formatTime(date: DateInput): string {
  return format(parseDate(date), 'HH:mm');
}

/** "11 Jan", or "11 Jan 2026" outside the year of `now`. */
export function formatDate(date: DateInput, now = new Date()): string {
  const parsed = parseDate(date);
  return format(parsed, isSameYear(parsed, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "Monday 11 January" */
export function formatLongDate(date: DateInput): string {
  return format(parseDate(date), 'EEEE d MMMM');
}

/** "January 2027" */
export function formatMonth(date: DateInput): string {
  return format(parseDate(date), 'MMMM yyyy');
}

/** "Yesterday", "Today", "Tomorrow" or "Sat 16 Jan". */
export function formatRelativeDay(date: DateInput, now = new Date()): string {
  const parsed = parseDate(date);
  switch (differenceInCalendarDays(parsed, now)) {
    case -1:
      return i18next.t('days.yesterday');
    case 0:
      return i18next.t('days.today');
    case 1:
      return i18next.t('days.tomorrow');
    default:
      return `${format(parsed, 'EEE')} ${formatDate(parsed, now)}`;
  }
}

/** "Today 18:30" or "Sat 16 Jan 10:00". */
export function formatDayAndTime(date: DateInput, now = new Date()): string {
  return `${formatRelativeDay(date, now)} ${formatTime(date)}`;
}

/** "tomorrow at 18:30" or "Sat 16 Jan at 10:00", for the middle of a sentence. */
export function formatDeadline(date: DateInput, now = new Date()): string {
  const day = formatRelativeDay(date, now);
  const isDayName = Math.abs(differenceInCalendarDays(parseDate(date), now)) <= 1;
  return i18next.t('days.at', { day: isDayName ? day.toLowerCase() : day, time: formatTime(date) });
}

/** "16 Jan", "16–17 Jan" or "30 Jan – 2 Feb". */
export function formatDateRange(start: DateInput, end: DateInput, now = new Date()): string {
  const startDate = parseDate(start);
  const endDate = parseDate(end);
  const endText = formatDate(endDate, now);
  if (isSameDay(startDate, endDate)) return endText;
  if (isSameMonth(startDate, endDate)) return `${startDate.getDate()}–${endText}`;
  return `${formatDate(startDate, now)} – ${endText}`;
}

/** "in 2 days", "5 minutes ago", or "just now" within a minute of `now`. */
export function formatTimeFromNow(date: DateInput, now = new Date()): string {
  const parsed = parseDate(date);
  if (Math.abs(parsed.getTime() - now.getTime()) < millisecondsInMinute) return i18next.t('days.justNow');
  return formatDistanceStrict(parsed, now, { addSuffix: true });
}

/** "42 min" or "1 h 06". */
export function formatDuration(durationMs: number): string {
  const totalMinutes = Math.round(durationMs / millisecondsInMinute);
  if (totalMinutes < 60) return i18next.t('duration.minutes', { minutes: totalMinutes });
  return i18next.t('duration.hours', {
    hours: Math.floor(totalMinutes / 60),
    minutes: String(totalMinutes % 60).padStart(2, '0'),
  });
}
