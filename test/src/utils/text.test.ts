import { countCharacters, createTextSchema, personNameSchema } from '@/utils/text';

const getMessages = (schema, input) =>
  schema.safeParse(input).error?.issues.map(({ message }) => message);

describe('countCharacters', () => {
  it.each([
    ['an astral code point once', '🐕🐈', 2],
    ['a decomposed accent once', 'e\u0301', 1],
    ['each code point of a joined emoji', '🐕‍🦺', 3],
    ['no surrounding whitespace', ' \n a b\t', 3],
  ])('counts %s', (_description, text, expected) => {
    expect(countCharacters(text)).toBe(expected);
  });
});

describe('createTextSchema', () => {
  const schema = createTextSchema({ min: 2, max: 3 });

  it('outputs trimmed NFC text', () => {
    expect(schema.parse(' te\u0301 ')).toBe('t\u00e9');
  });

  it('accepts max code points whose UTF-16 length exceeds max', () => {
    expect(schema.parse('🐕🐕🐕')).toBe('🐕🐕🐕');
  });

  it('names min when the text is too short', () => {
    expect(getMessages(schema, '🐕')).toEqual(['Use at least 2 characters.']);
  });

  it('names max when the text is too long', () => {
    expect(getMessages(schema, 'abcd')).toEqual(['Use at most 3 characters.']);
  });
});

describe('personNameSchema', () => {
  it('rejects whitespace as empty', () => {
    expect(getMessages(personNameSchema, '  ')).toEqual(["This can't be empty."]);
  });

  it('rejects an e-mail address', () => {
    expect(getMessages(personNameSchema, 'ana@example.com')).toEqual(["A name can't contain @."]);
  });
});
