import type { ChannelEvent } from '../src/platform/specs/NativePushToTalkIOS';

export const ACTIVATION_DELAY_MS = 1000;

const sleep = (delayMs: number) => new Promise<void>(resolve => setTimeout(resolve, delayMs));

/** NativePushToTalkIOS, with the event order of TalkChannelDelegate.swift and a slow activation. */
export class FakePushToTalkModule {
  isCaptureEnabled = true;
  isTransmitting = false;
  isAudioActive = false;
  isCapturing = false;
  speakerName: string | null = null;
  private listener?: (event: ChannelEvent) => void;
  private activationTimer?: ReturnType<typeof setTimeout>;

  onChannelEvent(listener: (event: ChannelEvent) => void) {
    this.listener = listener;
  }

  emitEvent(type: ChannelEvent['type'], detail = '') {
    this.listener?.({ type, detail });
  }

  startEvents() {}
  async updateChannel() {}
  async setHeadsetButtonsEnabled() {}

  requestJoin() {
    this.emitEvent('joined');
    return Promise.resolve();
  }

  requestLeave() {
    this.emitEvent('left');
  }

  requestBeginTransmitting() {
    this.beginTransmission('appTransmissionBegan');
  }

  requestStopTransmitting() {
    this.endTransmission();
  }

  setCaptureEnabled(isEnabled: boolean) {
    this.isCaptureEnabled = isEnabled;
    this.setCapturing(this.isCapturing && isEnabled);
  }

  startCapture() {
    this.setCapturing(this.isCaptureEnabled);
  }

  setSpeakerName(name: string | null) {
    this.speakerName = name;
    this.updateAudio();
    return Promise.resolve();
  }

  beginTransmission(type: ChannelEvent['type'] = 'systemTransmissionBegan') {
    this.isTransmitting = true;
    this.setCapturing(this.isCaptureEnabled && type !== 'appTransmissionBegan');
    this.emitEvent(type);
    this.updateAudio();
  }

  /** The capture delivers `finalChunk` after the release. */
  endTransmission(finalChunk?: string) {
    this.isTransmitting = false;
    this.emitEvent('transmissionEnded');
    if (finalChunk) {
      this.emitEvent('audioCaptured', finalChunk);
    }
    this.setCapturing(false);
    this.updateAudio();
  }

  /** Holds the Lock Screen's button, says `chunks` of 100 ms from the tone on, and releases. */
  async speak(chunks: string[]) {
    this.beginTransmission();
    await sleep(ACTIVATION_DELAY_MS);
    for (const chunk of chunks.slice(0, -1)) {
      await sleep(100);
      this.emitEvent('audioCaptured', chunk);
    }
    this.endTransmission(chunks.at(-1));
  }

  private setCapturing(isCapturing: boolean) {
    if (isCapturing !== this.isCapturing) {
      this.isCapturing = isCapturing;
      this.emitEvent(isCapturing ? 'captureStarted' : 'captureEnded');
    }
  }

  private updateAudio() {
    if (this.isTransmitting || this.speakerName !== null) {
      this.activationTimer ??= setTimeout(() => this.setAudioActive(true), ACTIVATION_DELAY_MS);
    } else {
      clearTimeout(this.activationTimer);
      this.activationTimer = undefined;
      this.setAudioActive(false);
    }
  }

  private setAudioActive(isActive: boolean) {
    if (isActive !== this.isAudioActive) {
      this.isAudioActive = isActive;
      this.emitEvent(isActive ? 'audioActivated' : 'audioDeactivated');
    }
  }
}
