/** An error that the operator can fix. Its one-line message is printed without a stack trace. */
export class ConfigurationError extends Error {}

/** Runs the entry point of a process, and exits with status 1 if it rejects. */
export async function runEntryPoint(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof ConfigurationError ? error.message : error);
    process.exit(1);
  }
}
