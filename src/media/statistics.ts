type StatisticField = 'audioLevel' | 'packetsSent' | 'retransmittedPacketsSent';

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

/**
 * The audio packets from the first that arrived to the last. A duplicate counts as received and as
 * a negative loss, so it adds nothing.
 */
export function readPacketSpan(report: RTCStatsReport): number {
  let packetSpan = 0;
  report.forEach((entry: RTCInboundRtpStreamStats) => {
    if (entry.type === 'inbound-rtp' && entry.kind === 'audio') {
      packetSpan = (entry.packetsReceived ?? 0) + (entry.packetsLost ?? 0);
    }
  });
  return packetSpan;
}

/** The ICE connectivity checks of the path in use. They continue while no media flows. */
export interface CheckStatistics {
  /** Since the path was first tried. It includes a check that is in flight. */
  unansweredCount: number;
  roundTripMs: number;
}

export function readCheckStatistics(report: RTCStatsReport): CheckStatistics {
  const entries: Partial<RTCTransportStats & RTCIceCandidatePairStats>[] = [];
  report.forEach((entry: RTCStats) => entries.push(entry));
  const pairId = entries.find(entry => entry.type === 'transport')?.selectedCandidatePairId;
  const pair = entries.find(entry => entry.type === 'candidate-pair' && entry.id === pairId);
  const { requestsSent = 0, responsesReceived = 0, currentRoundTripTime = 0 } = pair ?? {};
  return {
    unansweredCount: requestsSent - responsesReceived,
    roundTripMs: currentRoundTripTime * 1000,
  };
}
