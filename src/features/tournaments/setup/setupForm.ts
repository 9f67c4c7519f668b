import { format as formatDate } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { startOfDay } from 'date-fns/startOfDay';
import { getCalendars } from 'expo-localization';
import { z } from 'zod';

import type { Tournament, TournamentSetup, TournamentType } from '@/api/generated';
import { nameSchema } from '@/components/NameField';
import { getDefaultOptions, type MatchFormat, type ScoringOptions, type Sport, SPORT_FORMATS } from '@/scoring';

import type { Translate } from '../drawText';

export type MatchRules = { sport: Sport; format: MatchFormat; options: ScoringOptions };

export type SetupValues = {
  name: string;
  rules: MatchRules;
  type: TournamentType;
  /** The first day, and the time at which play starts on every day. */
  startsAt: Date;
  /** The last day, and the time at which play ends on every day. */
  endsAt: Date;
  courtCount: number;
  slotMinutes: number;
};

function getMinuteOfDay(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}

export function createSetupSchema(t: Translate): z.ZodType<SetupValues, SetupValues> {
  return z
    .object({
      name: nameSchema,
      rules: z.custom<MatchRules>(),
      type: z.custom<TournamentType>(),
      startsAt: z.date(),
      endsAt: z.date(),
      courtCount: z.number(),
      slotMinutes: z.number(),
    })
    .refine(({ startsAt, endsAt }) => endsAt >= startOfDay(startsAt), {
      path: ['endsAt'],
      error: t('form.lastDayInvalid'),
    })
    .refine(({ startsAt, endsAt, slotMinutes }) => getMinuteOfDay(endsAt) - getMinuteOfDay(startsAt) >= slotMinutes, {
      path: ['endsAt'],
      error: t('form.closesAtInvalid'),
    });
}

/** Keeps `format` if the sport has it. */
export function createRules(sport: Sport, format?: MatchFormat): MatchRules {
  const formats = SPORT_FORMATS[sport];
  return { sport, format: formats.find((other) => other === format) ?? formats[0], options: getDefaultOptions(sport) };
}

/** A one-day knockout on `day`. */
export function createDefaultValues(sport: Sport, day: Date): SetupValues {
  return {
    name: '',
    rules: createRules(sport),
    type: 'singleElim',
    startsAt: set(startOfDay(day), { hours: 10 }),
    endsAt: set(startOfDay(day), { hours: 18 }),
    courtCount: 2,
    slotMinutes: 60,
  };
}

export function toSetupValues(tournament: Tournament): SetupValues {
  const { name, sport, format, options, type, courtCount, slotMinutes } = tournament;
  const lastDay = parseISO(tournament.endsOn ?? tournament.startsAt);
  return {
    name,
    rules: { sport, format, options },
    type,
    startsAt: parseISO(tournament.startsAt),
    endsAt: parse(tournament.dailyEndTime.slice(0, 5), 'HH:mm', lastDay),
    courtCount,
    slotMinutes,
  };
}

export function toSetupBody({ rules, startsAt, endsAt, ...values }: SetupValues): TournamentSetup {
  return {
    ...values,
    ...rules,
    startsAt: startsAt.toISOString(),
    endsOn: formatDate(endsAt, 'yyyy-MM-dd'),
    dailyStartTime: formatDate(startsAt, 'HH:mm:00'),
    dailyEndTime: formatDate(endsAt, 'HH:mm:00'),
    timeZone: getCalendars()[0].timeZone ?? undefined,
  };
}
