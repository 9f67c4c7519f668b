import { z } from 'zod';

import {
  zContextType,
  zEndReason,
  zMatchFormat,
  zMatchStatus,
  zScoreEvent,
  zScoringOptions,
  zSetScore,
  zSide,
  zSport,
} from '@/api/generated/zod.gen';

import type { MatchRecord } from './types';

/** Raise this, and convert older records in `parseRecord`, when a required field is added or changes meaning. */
const FORMAT_VERSION = 1;

const sideSchema = z.array(
  z.object({
    userId: z.string().nullable(),
    displayName: z.string(),
    photoUrl: z.string().nullish(),
    isGuest: z.boolean().optional(),
  }),
);

const syncIssueSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('refused'), code: z.string(), fields: z.record(z.string(), z.array(z.string())) }),
  z.object({
    kind: z.literal('revisionConflict'),
    serverResult: z.object({
      revision: z.int(),
      status: zMatchStatus,
      sets: z.array(zSetScore),
      winner: zSide.nullable(),
      isReplaceable: z.boolean(),
    }),
  }),
  z.object({ kind: z.literal('logReplaced') }),
]);

const localMatchSchema = z.object({
  id: z.string(),
  isDeleted: z.literal(false),
  sport: zSport,
  format: zMatchFormat,
  options: zScoringOptions,
  sideA: sideSchema,
  sideB: sideSchema,
  rated: z.boolean(),
  context: z.object({ type: zContextType.exclude(['none']), id: z.string() }).nullable(),
  status: zMatchStatus.exclude(['draft']),
  events: z.array(zScoreEvent),
  typedSets: z.array(zSetScore).nullable(),
  startedAt: z.string(),
  endedAt: z.string().nullable(),
  endReason: zEndReason.nullable(),
  winner: zSide.nullable(),
  syncIssue: syncIssueSchema.nullable(),
  isUnsynced: z.boolean(),
  changeCount: z.int(),
  revision: z.int(),
  serverStatus: zMatchStatus.nullable(),
  acknowledgedSeq: z.int(),
  sentFingerprints: z.array(z.string()),
});

const deletionSchema = z.object({ id: z.string(), isDeleted: z.literal(true), isUnsynced: z.boolean() });

const envelopeSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  record: z.discriminatedUnion('isDeleted', [localMatchSchema, deletionSchema]),
});

export function serializeRecord(record: MatchRecord): string {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, record });
}

/** Throws if `text` is not a valid record of this format version. */
export function parseRecord(text: string): MatchRecord {
  return envelopeSchema.parse(JSON.parse(text)).record;
}
