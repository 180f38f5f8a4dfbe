import type { PeerConnection } from '../platform/webRtc';

/** The audio tracks that the main connection plays. */
export class IncomingAudio {
  private tracks: MediaStreamTrack[] = [];
  private isMuted = false;

  /** Replaces the previous connection, whose tracks are muted. */
  setPeer(peer: PeerConnection): void {
    this.tracks.forEach(track => (track.enabled = false));
    this.tracks = [];
    peer.addEventListener('track', ({ track }) => {
      if (track.kind === 'audio') {
        track.enabled = !this.isMuted;
        this.tracks.push(track);
      }
    });
  }

  /** Also applies to later connections. */
  setMuted(isMuted: boolean): void {
    this.isMuted = isMuted;
    this.tracks.forEach(track => (track.enabled = !isMuted));
  }
}
