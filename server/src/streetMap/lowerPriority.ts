import { readdirSync } from 'node:fs';
import { constants, getPriority, setPriority } from 'node:os';

/** Requests and live audio get the CPU first, but a busy host still renders. */
const NICENESS_INCREMENT = 10;

export function lowerPriority(): void {
  const niceness = Math.min(getPriority() + NICENESS_INCREMENT, constants.priority.PRIORITY_LOW);
  // Linux has a priority for each thread, and sharp does not encode on the main one.
  const taskIds = process.platform === 'linux' ? readdirSync('/proc/self/task') : [process.pid];
  taskIds.forEach(taskId => setPriority(Number(taskId), niceness));
}
