import type { SharedPoll } from '../../../../api/generated';
import { formatCount, formatDuration } from '../../../../utils/format';

export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / 1000);
  if (seconds <= 0) {
    return 'Time’s up';
  }
  if (seconds < 60) {
    return `Closes in ${seconds} s`;
  }
  if (seconds < 3600) {
    return `Closes in ${formatDuration(seconds)}`;
  }
  const hours = Math.round(seconds / 3600);
  return `Closes in ${hours < 48 ? `${hours} h` : formatCount(Math.round(hours / 24), 'day')}`;
}

export function describeQuizResult(quiz: SharedPoll, ownOptionIndex: number): string {
  return ownOptionIndex === quiz.correctIndex ? 'You got it right.' : 'Not this time.';
}

export function formatAnswerTime(durationMs: number): string {
  return durationMs < 60_000
    ? `${(durationMs / 1000).toFixed(1)} s`
    : formatDuration(durationMs / 1000);
}
