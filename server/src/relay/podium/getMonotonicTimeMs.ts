/** Unlike `performance.now()`, it has the same origin in every process of the machine. */
export function getMonotonicTimeMs(): number {
  return Number(process.hrtime.bigint()) / 1e6;
}
