import { getCurrentSet, getPoints } from './setScores';
import { getOpponent, replaceSide } from './sides';
import type { MatchConfig, MatchState, ServeAction, ServerNumber, ServiceCourt, Side } from './types';

function isSideOut({ options }: MatchConfig): boolean {
  return options.kind === 'points' && options.scoringMode === 'sideOut';
}

/** The first service turn of a side-out doubles game has one server, who counts as the second. */
export function getOpeningServerNumber(config: MatchConfig): ServerNumber | null {
  return isSideOut(config) && config.format === 'doubles' ? 2 : null;
}

function getOtherCourt(court: ServiceCourt): ServiceCourt {
  return court === 'right' ? 'left' : 'right';
}

function rotatePartners({ serverIndexes }: MatchState, side: Side): MatchState['serverIndexes'] {
  return replaceSide(serverIndexes, side, serverIndexes[side] === 0 ? 1 : 0);
}

/** Gives the serve to `side`. A side that loses the serve uses its other partner next time. */
export function passServe(state: MatchState, side: Side): MatchState {
  if (state.servingSide === side) return state;
  return { ...state, servingSide: side, serverIndexes: rotatePartners(state, getOpponent(side)) };
}

export function startGame(state: MatchState, openingSide: Side): MatchState {
  return {
    ...passServe(state, openingSide),
    openingSide,
    gameRallyCount: 0,
    serverNumber: getOpeningServerNumber(state.config),
    sideOutCourt: 'right',
  };
}

/** Side-out scoring: the serve after a rally that `rallyWinner` won. */
export function advanceSideOutServe(state: MatchState, rallyWinner: Side): MatchState {
  if (state.serverNumber === null) return passServe(state, rallyWinner);
  const sideOutCourt = getOtherCourt(state.sideOutCourt);
  if (rallyWinner === state.servingSide) return { ...state, sideOutCourt };

  const rotatedIndexes = rotatePartners(state, getOpponent(rallyWinner));
  if (state.serverNumber === 1) {
    return { ...state, serverNumber: 2, serverIndexes: rotatedIndexes, sideOutCourt };
  }
  // In pickleball, the partner who stands in the right court starts the side's next turn.
  const keepsServer = state.config.sport === 'pickleball' && state.sideOutCourt === 'right';
  return {
    ...state,
    servingSide: rallyWinner,
    serverNumber: 1,
    serverIndexes: keepsServer ? state.serverIndexes : rotatedIndexes,
    sideOutCourt: 'right',
  };
}

/** True where the serve follows a fixed rotation from the opening side, whoever wins the rallies. */
function hasFixedRotation({ config }: MatchState): boolean {
  return config.options.kind === 'sets' || (config.sport === 'tableTennis' && !isSideOut(config));
}

function correctOpeningSide(state: MatchState, side: Side): Side {
  if (state.gameRallyCount === 0) return side;
  const isRotationShifted = hasFixedRotation(state) && side !== state.servingSide;
  return isRotationShifted ? getOpponent(state.openingSide) : state.openingSide;
}

function correctSideOutCourt(state: MatchState, side: Side, serverNumber: ServerNumber | null): ServiceCourt {
  if (state.gameRallyCount === 0) return 'right';
  if (side !== state.servingSide) return serverNumber === 2 ? 'left' : 'right';
  return serverNumber === state.serverNumber ? state.sideOutCourt : getOtherCourt(state.sideOutCourt);
}

export function applyServe(state: MatchState, action: ServeAction): MatchState {
  if (state.servingSide === null) return state;
  const { side, playerIndex = state.serverIndexes[side] } = action;
  const serverNumber = state.serverNumber && (action.serverNumber ?? state.serverNumber);
  return {
    ...state,
    servingSide: side,
    openingSide: correctOpeningSide(state, side),
    serverIndexes: replaceSide(state.serverIndexes, side, playerIndex),
    serverNumber,
    sideOutCourt: correctSideOutCourt(state, side, serverNumber),
    isTossDue: false,
  };
}

/** Null where the rules name no court, or leave the choice to a player. */
export function getServiceCourt(state: MatchState): ServiceCourt | null {
  const { servingSide, config } = state;
  if (servingSide === null) return null;
  if (config.options.kind === 'sets') return state.gameRallyCount % 2 === 0 ? 'right' : 'left';
  if (config.sport !== 'badminton' && config.sport !== 'pickleball') return null;
  if (state.serverNumber !== null) return state.sideOutCourt;
  return getPoints(getCurrentSet(state))[servingSide] % 2 === 0 ? 'right' : 'left';
}
