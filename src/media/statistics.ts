export type StatisticField =
  'audioLevel' | 'packetsSent' | 'retransmittedPacketsSent' | 'packetsReceived';

type StatisticsEntry = { type: RTCStatsType; kind?: string } & Partial<
  Record<StatisticField, number>
>;

/** Returns the largest `field` among the audio entries of `type`, or 0 if there is none. */
export function readAudioStatistic(
  report: RTCStatsReport,
  type: RTCStatsType,
  field: StatisticField,
): number {
  let maximum = 0;
  report.forEach((entry: StatisticsEntry) => {
    if (entry.type === type && entry.kind === 'audio') {
      maximum = Math.max(maximum, entry[field] ?? 0);
    }
  });
  return maximum;
}
