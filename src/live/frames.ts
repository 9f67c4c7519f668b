import { z } from 'zod';

export type Topic = `${'user' | 'club' | 'match' | 'tournament'}.${string}`;

export type ClientFrame =
  { type: 'authenticate'; token: string } | { type: 'subscribe' | 'unsubscribe'; topic: Topic } | { type: 'ping' };

const changeSchema = z.object({
  type: z.literal('change'),
  topic: z.string(),
  change: z.string(),
  data: z.record(z.string(), z.unknown()),
});

const serverFrameSchema = z.union([
  changeSchema,
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.enum(['subscribed', 'refused']), topic: z.string() }),
]);

export type Change = z.infer<typeof changeSchema>;

/** Undefined for a frame that needs no action: a pong, a type from a newer server, or text that is not JSON. */
export function parseServerFrame(text: string): z.infer<typeof serverFrameSchema> | undefined {
  try {
    return serverFrameSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}

export function parseTopic(topic: string): { resourceType: string; id: string } {
  const [resourceType = '', id = ''] = topic.split('.');
  return { resourceType, id };
}
