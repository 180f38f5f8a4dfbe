/** Calls `stop` on the first SIGINT or SIGTERM, and exits when it has finished. */
export function stopOnSignal(stop: () => Promise<void>): void {
  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      shutdown ??= stop().then(() => process.exit(0));
    });
  }
}
