/** Runs the server or a command. Its files are private, and a failure is one plain message. */
export function runProgram(main: () => Promise<unknown>): void {
  process.umask(0o077);
  main().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
