import type { z } from 'zod';
import { ProblemError } from './problem.js';

type InputSource = 'params' | 'query' | 'body';

/** Returns the parsed input, or throws `invalid_input` with the messages by field. */
export function parseInput(
  source: InputSource,
  schema: z.ZodType | undefined,
  input: unknown,
): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const messagesByField = new Map<string, string[]>();
  for (const { path, message } of result.error.issues) {
    const field = String(path[0] ?? source);
    messagesByField.set(field, [...new Set(messagesByField.get(field)).add(message)]);
  }
  const summaries = [...messagesByField].map(([field, messages]) => `${field}: ${messages[0]}`);
  throw new ProblemError('invalid_input', `invalid ${source} (${summaries.join('; ')})`, {
    errors: Object.fromEntries(messagesByField),
  });
}
