import anyAscii from 'any-ascii';

/** Transliteration can lengthen a word, and PostgreSQL rejects lexemes above 2046 bytes. */
const MAX_WORD_LENGTH = 100;

/** Returns lowercase ASCII words, so "İzmir", "Łódź" and "Xi’an" match izmir, lodz and xian. */
export function createSearchWords(text: string): string[] {
  const asciiText = anyAscii(text).toLowerCase().replace(/['`]/g, '');
  return (asciiText.match(/[a-z0-9]+/g) ?? []).map((word) => word.slice(0, MAX_WORD_LENGTH));
}
