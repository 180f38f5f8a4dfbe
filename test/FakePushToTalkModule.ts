export const ACTIVATION_DELAY_MS = 1000;

const sleep = delayMs => new Promise(resolve => setTimeout(resolve, delayMs));

/** NativePushToTalkIOS, with the event order of TalkChannelDelegate.swift and a slow activation. */
export class FakePushToTalkModule {
  isCaptureEnabled = true;
  isTransmitting = false;
  isAudioActive = false;
  isCapturing = false;
  speakerName = null;

  onChannelEvent(listener) {
    this.emitEvent = (type, detail = '') => listener({ type, detail });
  }

  startEvents() {}
  async updateChannel() {}
  async setHeadsetButtonsEnabled() {}

  async requestJoin() {
    this.emitEvent('joined');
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

  setCaptureEnabled(isEnabled) {
    this.isCaptureEnabled = isEnabled;
    this.setCapturing(this.isCapturing && isEnabled);
  }

  async setSpeakerName(name) {
    this.speakerName = name;
    this.updateAudio();
  }

  beginTransmission(type = 'systemTransmissionBegan') {
    this.isTransmitting = true;
    this.setCapturing(this.isCaptureEnabled && type !== 'appTransmissionBegan');
    this.emitEvent(type);
    this.updateAudio();
  }

  /** The capture delivers `finalChunk` after the release. */
  endTransmission(finalChunk) {
    this.isTransmitting = false;
    this.emitEvent('transmissionEnded');
    if (finalChunk) {
      this.emitEvent('audioCaptured', finalChunk);
    }
    this.setCapturing(false);
    this.updateAudio();
  }

  /** Holds the Lock Screen's button, says `chunks` of 100 ms from the tone on, and releases. */
  async speak(chunks) {
    this.beginTransmission();
    await sleep(ACTIVATION_DELAY_MS);
    for (const chunk of chunks.slice(0, -1)) {
      await sleep(100);
      this.emitEvent('audioCaptured', chunk);
    }
    this.endTransmission(chunks.at(-1));
  }

  setCapturing(isCapturing) {
    if (isCapturing !== this.isCapturing) {
      this.isCapturing = isCapturing;
      this.emitEvent(isCapturing ? 'captureStarted' : 'captureEnded');
    }
  }

  updateAudio() {
    if (this.isTransmitting || this.speakerName !== null) {
      this.activationTimer ??= setTimeout(() => this.setAudioActive(true), ACTIVATION_DELAY_MS);
    } else {
      clearTimeout(this.activationTimer);
      this.activationTimer = undefined;
      this.setAudioActive(false);
    }
  }

  setAudioActive(isActive) {
    if (isActive !== this.isAudioActive) {
      this.isAudioActive = isActive;
      this.emitEvent(isActive ? 'audioActivated' : 'audioDeactivated');
    }
  }
}
