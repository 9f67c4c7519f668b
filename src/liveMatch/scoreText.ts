import i18next from 'i18next';

import { getFirstName } from '@/format/names';
import {
  ADVANTAGE_LABEL,
  getCurrentSet,
  getOpponent,
  getSetName,
  getSetTally,
  hasGameEnded,
  type MatchState,
  type ScoreAction,
  type Side,
  SIDES,
} from '@/scoring';

import type { ScoreModel } from './useScoreModel';

const t = i18next.getFixedT(null, ['liveScoring', 'scoring']);

export function formatCurrentSetName(state: MatchState): string {
  const { key, number } = getSetName(state.config, getCurrentSet(state).index);
  return t(`scoring:setNames.${key}`, { number });
}

/** "Maya wins" or "Maya & Priya win". */
export function formatWinner({ state, players, sideNames }: ScoreModel, winner: Side): string {
  const winners = players[winner];
  // A team's only entry is a person if it has an account, and otherwise the team's name.
  const isOnePerson = state.config.format === 'singles' || (winners.length === 1 && winners[0]?.userId !== null);
  return t(isOnePerson ? 'result.playerWins' : 'result.teamWins', { name: sideNames[winner] });
}

/** The first name of the partner who serves. Undefined outside doubles. */
function getServingPartnerName({ scoreboard: { serve }, players }: ScoreModel): string | undefined {
  const partner = serve && serve.playerIndex !== null ? players[serve.side][serve.playerIndex] : undefined;
  return partner && getFirstName(partner.displayName);
}

/** "Serving · left", or "Priya · left" in doubles. Null if `side` is not serving. */
export function formatServe(model: ScoreModel, side: Side): string | null {
  const { serve } = model.scoreboard;
  if (serve?.side !== side) return null;
  const name = getServingPartnerName(model);
  if (serve.court) return t(`zone.${serve.court}`, { server: name ?? t('zone.serving') });
  return name ? t('zone.partnerServing', { name }) : t('zone.serving');
}

/** Pickleball's "4-2-1", or "2nd server" in other side-out doubles. Null if `side` is not serving. */
export function formatServeCall({ scoreboard: { serve }, state }: ScoreModel, side: Side): string | null {
  if (serve?.side !== side) return null;
  if (serve.call) return serve.call.join('-');
  return state.serverNumber === 2 && state.gameRallyCount > 0 ? t('zone.secondServer') : null;
}

/** Names a rally that is special for both sides: a deciding point, deuce or a tiebreak. */
export function formatSituation({ state, scoreboard }: ScoreModel): string | null {
  const { options, sport } = state.config;
  if (scoreboard.isDecidingPoint) {
    if (sport !== 'padel' || options.kind !== 'sets') return t('status.decidingPoint');
    return t(options.deuceRule === 'starPoint' ? 'status.starPoint' : 'status.goldenPoint');
  }
  if (scoreboard.isDeuce) return t('status.deuce');
  return getCurrentSet(state).tiebreak ? t('status.tiebreak') : null;
}

function formatNamedScores({ sideNames }: ScoreModel, getScore: (side: Side) => string | number): string {
  return SIDES.map((side) => t('call.sideScore', { name: sideNames[side], score: getScore(side) })).join(', ');
}

/** The score as an umpire calls it, with the server's points first. */
function formatPointsCall(model: ScoreModel): string | null {
  const { pointLabels, serve, isDeuce, isDecidingPoint } = model.scoreboard;
  if (!serve) return formatNamedScores(model, (side) => pointLabels[side]);
  if (serve.call) return serve.call.join(', ');
  if (isDeuce) return formatSituation(model);
  const advantageSide = SIDES.find((side) => pointLabels[side] === ADVANTAGE_LABEL);
  if (advantageSide) return t('call.advantage', { name: model.sideNames[advantageSide] });

  const isTennisGame = model.state.config.options.kind === 'sets' && !getCurrentSet(model.state).tiebreak;
  const [serverScore, receiverScore] = [serve.side, getOpponent(serve.side)].map((side) =>
    isTennisGame && pointLabels[side] === '0' ? t('call.love') : pointLabels[side],
  );
  const call =
    serverScore === receiverScore ? t('call.all', { score: serverScore }) : `${serverScore}, ${receiverScore}`;
  return isDecidingPoint ? `${call}. ${formatSituation(model)}` : call;
}

export function formatStakeCall({ scoreboard: { stakes } }: ScoreModel): string | null {
  const stake = stakes.A === 'matchPoint' ? stakes.A : (stakes.B ?? stakes.A);
  return stake && t(`scoring:stakes.${stake}`);
}

function formatServerCall(model: ScoreModel): string | null {
  const { servingSide } = model.state;
  return servingSide && t('call.toServe', { name: getServingPartnerName(model) ?? model.sideNames[servingSide] });
}

function formatGameCall(model: ScoreModel, previousState: MatchState, gameWinner: Side): string {
  const { state, sideNames } = model;
  const { options, sport } = state.config;
  const isSetOver = state.sets.length > previousState.sets.length;
  const tally = isSetOver ? state.setsWon : getSetTally(options, getCurrentSet(state));
  const unit = isSetOver && (options.kind === 'sets' || sport === 'volleyball') ? 'set' : 'game';
  return `${t(`call.${unit}`, { name: sideNames[gameWinner] })}. ${formatNamedScores(model, (side) => tally[side])}`;
}

function listCalls(model: ScoreModel, previousState: MatchState, event: ScoreAction): (string | null)[] {
  const { state, sideNames } = model;
  if (state.winner) return [t('call.match', { name: sideNames[state.winner] })];
  const endsCall = state.isChangeOfEnds ? t('status.changeEnds') : null;
  switch (event.type) {
    case 'timeout':
      return [t('menu.timeout', { name: sideNames[event.side] })];
    case 'serve':
      return [formatServerCall(model)];
    case 'periodEnd':
      return [formatCurrentSetName(state), formatPointsCall(model)];
    case 'undo':
      return [t('call.undone'), formatPointsCall(model)];
    case 'point':
      if (!hasGameEnded(previousState, state)) return [formatPointsCall(model), formatStakeCall(model), endsCall];
      return [
        formatGameCall(model, previousState, event.side),
        formatSituation(model),
        endsCall,
        state.isTossDue ? t('toss.title') : formatServerCall(model),
      ];
  }
}

/** What to say aloud after `event` has taken the match from `previousState` to `model.state`. */
export function formatAnnouncement(model: ScoreModel, previousState: MatchState, event: ScoreAction): string {
  return listCalls(model, previousState, event).filter(Boolean).join('. ');
}
