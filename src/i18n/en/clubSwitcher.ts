export const clubSwitcher = {
  title: 'Your clubs and groups',
  club_one: 'Club · 1 member',
  club_other: 'Club · {{count}} members',
  group_one: 'Group · 1 member',
  group_other: 'Group · {{count}} members',
  joinFirst: 'Join a club',
  join: 'Join by code',
  create: 'Start one',
} as const;
