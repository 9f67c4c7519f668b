import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const MIN_WINS_BETWEEN_PROMPTS = 3;
const MIN_PROMPT_INTERVAL_MS = 180 * 86_400_000;
const REMEMBERED_WIN_COUNT = 50;

const winHistorySchema = z.object({ matchIds: z.array(z.string()), winCount: z.int(), promptedAtMs: z.number() });

type WinHistory = z.infer<typeof winHistorySchema>;

const EMPTY_HISTORY: WinHistory = { matchIds: [], winCount: 0, promptedAtMs: 0 };

/** Remembers that the user has seen this win. The review prompt is due at most twice a year, three wins apart. */
export async function recordSeenWin(
  userId: string,
  matchId: string,
): Promise<{ isNew: boolean; isReviewDue: boolean }> {
  const key = `winHistory/${userId}`;
  const stored = winHistorySchema.safeParse(JSON.parse((await AsyncStorage.getItem(key)) ?? 'null'));
  const history = stored.data ?? EMPTY_HISTORY;
  if (history.matchIds.includes(matchId)) return { isNew: false, isReviewDue: false };

  const winCount = history.winCount + 1;
  const isReviewDue =
    winCount >= MIN_WINS_BETWEEN_PROMPTS && Date.now() - history.promptedAtMs >= MIN_PROMPT_INTERVAL_MS;
  const updated: WinHistory = {
    matchIds: [matchId, ...history.matchIds].slice(0, REMEMBERED_WIN_COUNT),
    winCount: isReviewDue ? 0 : winCount,
    promptedAtMs: isReviewDue ? Date.now() : history.promptedAtMs,
  };
  await AsyncStorage.setItem(key, JSON.stringify(updated));
  return { isNew: true, isReviewDue };
}
