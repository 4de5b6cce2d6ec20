/** Prints `error` on stderr and makes the process exit with code 1 when it finishes. */
export function reportError(error: unknown, fileName?: string): void {
  const message = error instanceof Error ? error.message : String(error);
  console.error(fileName === undefined ? message : `Cannot grade ${fileName}: ${message}`);
  process.exitCode = 1;
}
