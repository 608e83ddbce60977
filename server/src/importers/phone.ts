import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/max';

/** Punctuation and words ("or", "Tel", "ext") that end a number. */
const SEPARATOR_PATTERN = /[;,|\n]|\p{L}+|(?<=\d[\s/-]*)(?=\+)/u;

/** A slash or spaced hyphen either separates two numbers or follows an area code. */
const AMBIGUOUS_SEPARATOR_PATTERN = /\/| - /;

/** Returns the first valid number of a field in E.164 format. Local numbers need a country. */
export function normalizePhone(field: string, country?: CountryCode): string | undefined {
  for (const segment of field.split(SEPARATOR_PATTERN)) {
    const [prefix = segment] = segment.split(AMBIGUOUS_SEPARATOR_PATTERN);
    for (const candidate of new Set([prefix, segment])) {
      const phoneNumber = parsePhoneNumberFromString(candidate, country);
      if (phoneNumber?.isValid()) return phoneNumber.number;
    }
  }
  return undefined;
}
