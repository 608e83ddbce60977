import { expect, test } from 'vitest';
import { formatDisplayName } from '../../src/modules/points/display-name.js';

test.each([
  ['a plain letter', 'Silva', 'S'],
  ['an emoji sequence', '👩‍👩‍👧 Family', '👩‍👩‍👧'],
  ['a flag', '🇺🇾Pérez', '🇺🇾'],
  ['a combining sequence without a precomposed form', 'Ọ̀ṣun', 'Ọ̀'],
  ['a letter outside the BMP', '𠮷田', '𠮷'],
  ['a Devanagari syllable', 'सिंह', 'सिं'],
])('keeps the whole first grapheme of a surname that starts with %s', (_case, surname, initial) => {
  expect(formatDisplayName({ first_name: 'Ana', last_name: surname })).toBe(`Ana ${initial}.`);
});
