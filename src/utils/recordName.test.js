import { computeNameKey, findNameError, normalizeName } from './recordName';

test('a typed name is trimmed, composed and single-spaced', () => {
  expect(normalizeName('\u00a0 Cafe\u0301 \t kettle\n')).toBe('Caf\u00e9 kettle');
});

test.each([
  ['Kettle', 'kETTLE'],
  ['Caf\u00e9', 'CAFE\u0301'],
  ['Straße', 'STRASSE'],
  ['ΟΔΟΣ', 'οδοσ'],
  ['Kettle', 'Ｋｅｔｔｌｅ'],
  ['Kettle', '\u200fKettle\u200b'],
])('%s and %s are the same name', (name, otherName) => {
  expect(computeNameKey(name)).toBe(computeNameKey(otherName));
});

test('names that differ by an accent are different names', () => {
  expect(computeNameKey('Año')).not.toBe(computeNameKey('Ano'));
});

test.each(['', '\u200b'])('the name %j is empty', (name) => {
  expect(findNameError(name)).toBe('nameEmpty');
});

describe.each(['a', 'ن', '🫖', '👍🏽', '🇳🇿', '👨‍👩‍👧'])('a name made of %s', (character) => {
  test('can have 40 characters', () => {
    expect(findNameError(character.repeat(40))).toBeNull();
  });

  test('cannot have 41 characters', () => {
    expect(findNameError(character.repeat(41))).toBe('nameTooLong');
  });
});

test('a chain of 1,000 joined emoji is too long', () => {
  expect(findNameError(`👨${'\u200d👨'.repeat(1000)}`)).toBe('nameTooLong');
});

test('a vowel sign does not count toward the length of a name', () => {
  expect(findNameError('ता'.repeat(40))).toBeNull();
  expect(findNameError('ता'.repeat(41))).toBe('nameTooLong');
});
