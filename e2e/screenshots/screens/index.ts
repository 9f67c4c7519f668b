import { CLUB_SCREENS } from './clubs';
import { COMPETITION_SCREENS } from './competition';
import { HOME_SCREENS } from './home';
import { MATCH_SCREENS } from './matches';
import { PROFILE_SCREENS } from './profile';
import { SCORING_SCREENS } from './scoring';
import type { ScreenTable } from './screenCase';
import { TOURNAMENT_SCREENS } from './tournaments';
import { WATCH_SCREENS } from './watch';
import { WEB_PAGE_SCREENS } from './webPages';

export const SCREENS: ScreenTable = {
  ...HOME_SCREENS,
  ...MATCH_SCREENS,
  ...SCORING_SCREENS,
  ...CLUB_SCREENS,
  ...COMPETITION_SCREENS,
  ...TOURNAMENT_SCREENS,
  ...PROFILE_SCREENS,
  ...WEB_PAGE_SCREENS,
  ...WATCH_SCREENS,
};
