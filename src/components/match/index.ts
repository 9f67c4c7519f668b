export { MatchCard } from './MatchCard';
export { MatchRow } from './MatchRow';
