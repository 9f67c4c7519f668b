export const profileFields = {
  nameLabel: 'Display name',
  nameInvalid: 'Use 2 to 30 characters',
  sportsLabel: 'What do you play?',
  sportsInvalid: 'Pick at least one sport',
  photo: { add: 'Add a photo', change: 'Change photo' },
  logo: { add: 'Add a logo', change: 'Change logo' },
} as const;
