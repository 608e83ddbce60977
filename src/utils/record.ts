export function omitKey<TValue>(
  record: Record<string, TValue>,
  omittedKey: string,
): Record<string, TValue> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}
