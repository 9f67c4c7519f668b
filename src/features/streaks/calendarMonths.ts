import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { isMonday } from 'date-fns/isMonday';
import { parseISO } from 'date-fns/parseISO';

import type { Streak } from '@/api/generated';

/** `untracked` is a week before the first match or after the current week. */
export type WeekState = 'active' | 'frozen' | 'missed' | 'current' | 'untracked';

export type CalendarWeek = { monday: Date; state: WeekState };

type CalendarMonth = { month: Date; weeks: CalendarWeek[] };

function getFirstWeek({ activeWeeks, currentWeek }: Streak): string {
  return activeWeeks[0] ?? currentWeek;
}

function getWeekState(streak: Streak, monday: Date): WeekState {
  const week = formatISO(monday, { representation: 'date' });
  if (streak.activeWeeks.includes(week)) return 'active';
  if (streak.frozenWeeks.includes(week)) return 'frozen';
  if (week === streak.currentWeek) return 'current';
  return getFirstWeek(streak) < week && week < streak.currentWeek ? 'missed' : 'untracked';
}

/** Each month from the current week back to the first match, with the weeks that start in it. */
export function buildCalendarMonths(streak: Streak): CalendarMonth[] {
  const months = eachMonthOfInterval({ start: parseISO(getFirstWeek(streak)), end: parseISO(streak.currentWeek) });
  return months.reverse().map((month) => ({
    month,
    weeks: eachDayOfInterval({ start: month, end: endOfMonth(month) })
      .filter((day) => isMonday(day))
      .map((monday) => ({ monday, state: getWeekState(streak, monday) })),
  }));
}
