import type { RelayConnection } from './RelayConnection';

/** The audio tracks that the main connections play. */
export class IncomingAudio {
  private readonly tracks = new Set<MediaStreamTrack>();
  private isMuted = false;

  /** Its tracks are muted when it closes, because a retained peer would still play them. */
  addConnection({ peer, closed }: RelayConnection): void {
    peer.addEventListener('track', ({ track }) => {
      if (track.kind === 'audio') {
        track.enabled = !this.isMuted;
        this.tracks.add(track);
        void closed.then(() => {
          track.enabled = false;
          this.tracks.delete(track);
        });
      }
    });
  }

  /** Also applies to later connections. */
  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    this.tracks.forEach(track => (track.enabled = !isMuted));
  }
}
