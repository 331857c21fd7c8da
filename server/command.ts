/** Runs an entry point. What goes wrong is told to the operator in a sentence, with exit code 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
