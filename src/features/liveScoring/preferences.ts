import { usePreference } from '@/session/usePreference';

type Toggle = [isOn: boolean, toggle: () => void];

export function useSpokenScore(): Toggle {
  const [value, setValue] = usePreference('spokenScore');
  const isOn = value === 'on';
  return [isOn, () => setValue(isOn ? 'off' : 'on')];
}

/** Only one match is remembered as swapped, so each new match opens with side A on top. */
export function useZoneSwap(matchId: string): Toggle {
  const [swappedMatchId, setSwappedMatchId] = usePreference('swappedMatchId');
  const isOn = swappedMatchId === matchId;
  return [isOn, () => setSwappedMatchId(isOn ? '' : matchId)];
}
