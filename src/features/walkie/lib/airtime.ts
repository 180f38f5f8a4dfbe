export const AIRTIME_WARNINGS_SEC = [300, 60] as const;

export function describeRemainingAirtime(remainingSec: number): string {
  const amount = remainingSec < 60 ? `${remainingSec} s` : `${Math.round(remainingSec / 60)} min`;
  return `${amount} of airtime left today`;
}
