import { identifyMember } from '../i18n/format';

const lin = { id: 'lin', displayName: 'Dr Lin', email: 'lin@clinic.example' };
const wu = { id: 'wu', displayName: 'Nurse Wu', email: 'wu@clinic.example' };
const otherWu = { id: 'wu2', displayName: 'nurse  wu', email: 'wu2@clinic.example' };

test.each([
  ['a name of their own', lin, [lin, wu, otherWu], 'Dr Lin'],
  ['a namesake', wu, [lin, wu, otherWu], 'Nurse Wu (wu@clinic.example)'],
  ['left the team', wu, [lin], 'Nurse Wu (wu@clinic.example)'],
  [
    'since changed their name',
    { id: 'lin', displayName: 'Lin' },
    [lin],
    'Lin (lin@clinic.example)',
  ],
  ['no known address', { id: 'gone', displayName: 'Nurse Wu' }, [wu], 'Nurse Wu'],
])('a member who has %s', (_case, member, team, name) =>
  expect(identifyMember(member, team)).toBe(name),
);
