import fc from 'fast-check';
import { hasValidCheckCharacter } from '../idNumber.js';
import { parsePhone } from '../phone.js';
import { forAll } from './support/properties.js';

test('one wrong digit breaks a resident ID', () => {
  const valid = '11010519491231002X';
  expect(hasValidCheckCharacter(valid)).toBe(true);
  forAll(fc.nat(16), fc.integer({ min: 1, max: 9 }), (place, shift) => {
    const typo = [...valid].with(place, (Number(valid[place]) + shift) % 10).join('');
    expect(hasValidCheckCharacter(typo)).toBe(false);
  });
});

test('a mobile number is the same however it is typed', () =>
  forAll(
    fc.stringMatching(/^13[89]\d{8}$/),
    fc.constantFrom('', '+86 ', '0086-', '86', '（+86）'),
    fc.constantFrom('', ' ', '-'),
    (number, prefix, gap) => {
      expect(parsePhone(prefix + number.slice(0, 3) + gap + number.slice(3))).toBe(number);
    },
  ));
