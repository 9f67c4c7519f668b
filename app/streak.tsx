export { StreakScreen as default } from '@/features/streaks/StreakScreen';
