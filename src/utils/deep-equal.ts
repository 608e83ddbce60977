import { replaceEqualDeep } from '@tanstack/react-query';

/** Compares plain objects and arrays by content, and everything else by reference. */
export function isDeepEqual(first: unknown, second: unknown): boolean {
  return replaceEqualDeep(first, second) === first;
}
