import { formatInviteCode, parseInviteCode } from '../inviteCodes';

test.each([
  'AB3D9XK2',
  ' ab3d-9xk2 ',
  'AB3D – 9XK2',
  'https://api.rallybook.test/join/AB3D9XK2',
  'rallybook://friends/add/AB3D9XK2',
  'Join Riverside on Rallybook: https://api.rallybook.test/join/AB3D9XK2 Invite code: AB3D-9XK2',
])('%j holds the code AB3D9XK2', (text) => {
  expect(parseInviteCode(text)).toBe('AB3D9XK2');
});

test.each(['', 'AB3D', 'AB3D9XK2Z', 'https://api.rallybook.test/join/'])('%j holds no code', (text) => {
  expect(parseInviteCode(text)).toBeNull();
});

test('a code is shown in two halves', () => {
  expect(formatInviteCode('AB3D9XK2')).toBe('AB3D-9XK2');
});
