import { CLUB_SCREENS } from './clubs';
import { COMPETITION_SCREENS } from './competition';
import { HOME_SCREENS } from './home';
import { MATCH_SCREENS } from './matches';
import { PROFILE_SCREENS } from './profile';
import type { ScreenTable } from './screenCase';
import { TOURNAMENT_SCREENS } from './tournaments';
import { WEB_PAGE_SCREENS } from './webPages';

export const SCREENS: ScreenTable = {
  ...HOME_SCREENS,
  ...MATCH_SCREENS,
  ...CLUB_SCREENS,
  ...COMPETITION_SCREENS,
  ...TOURNAMENT_SCREENS,
  ...PROFILE_SCREENS,
  ...WEB_PAGE_SCREENS,
};
