import type { VoiceRecorder } from '../../src/platform/voiceRecorder';

const MIME = 'audio/webm';

export const browserVoiceRecorder: VoiceRecorder = {
  async startRecording() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 4096 });
    context.createMediaStreamSource(stream).connect(analyser);
    const samples = new Float32Array(analyser.fftSize);
    const recorder = new MediaRecorder(stream, { mimeType: MIME });
    const content = new Promise<Blob>(resolve => {
      recorder.ondataavailable = event => resolve(event.data);
    });
    recorder.start();
    const startTimeMs = performance.now();

    return {
      getStatus() {
        analyser.getFloatTimeDomainData(samples);
        const levelDb = 20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length));
        return { durationMs: performance.now() - startTimeMs, levelDb };
      },
      async stop() {
        recorder.stop();
        stream.getTracks().forEach(track => track.stop());
        const [blob] = await Promise.all([content, context.close()]);
        const uri = URL.createObjectURL(blob);
        return { uri, name: 'Voice message.webm', mime: MIME, sizeBytes: blob.size };
      },
    };
  },
};
