import type { PcmBuffer } from '@/services';

export const SAMPLE_RATE = 16_000;

/** Converts the audio graph's float frames into int16 buffers of 100 ms, the size that a phone delivers. */
const WORKLET_SOURCE = `
  registerProcessor('pcm-capture', class extends AudioWorkletProcessor {
    samples = new Int16Array(sampleRate / 10);
    sampleCount = 0;

    process([channels]) {
      for (const sample of channels[0] ?? []) {
        this.samples[this.sampleCount++] = Math.max(-1, Math.min(1, sample)) * 32767;
        if (this.sampleCount === this.samples.length) {
          this.port.postMessage(this.samples);
          this.sampleCount = 0;
        }
      }
      return true;
    }
  });
`;

/** Captures the real microphone until the returned function is called. */
export async function openMicrophone(onBuffer: (buffer: PcmBuffer) => void): Promise<() => Promise<void>> {
  // A phone records the unprocessed signal.
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: { channelCount: 1, echoCancellation: false, noiseSuppression: false, autoGainControl: false },
  });
  const context = new AudioContext({ sampleRate: SAMPLE_RATE });
  await context.audioWorklet.addModule(`data:text/javascript,${encodeURIComponent(WORKLET_SOURCE)}`);
  const captureNode = new AudioWorkletNode(context, 'pcm-capture', { numberOfOutputs: 0 });
  captureNode.port.onmessage = (event) => onBuffer({ samples: event.data, sampleRate: context.sampleRate });
  context.createMediaStreamSource(stream).connect(captureNode);

  return async () => {
    captureNode.port.onmessage = null;
    stream.getTracks().forEach((track) => track.stop());
    await context.close();
  };
}
