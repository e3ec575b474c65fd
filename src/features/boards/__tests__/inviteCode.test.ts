import { buildInvitation, inviteCodeSchema } from '../inviteCode';

test.each([
  'K7QM2XPD',
  ' k7qm 2xpd\n',
  'K7QM–2XPD',
  'sunslate://join/K7QM2XPD',
  buildInvitation('Studio crew', 'K7QM2XPD').message,
  buildInvitation('Crew to join/leave', 'K7QM2XPD').message,
])('reads the code in %j', text => {
  expect(inviteCodeSchema.parse(text)).toBe('K7QM2XPD');
});

test.each(['', 'K7QM2XP', 'K7QM2XPD9'])('says why %j is not a code', text => {
  expect(inviteCodeSchema.safeParse(text).error?.issues).toMatchObject([
    { message: 'An invite code has 8 letters and digits.' },
  ]);
});
