/** A fault in the environment that the operator can fix. Entries print it without a stack trace. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
