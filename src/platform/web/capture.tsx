import { Refusal } from '../../utils/refusal';
import type { Capture, Take, TakeKind } from '../ports/capture';
import { pickFromDisk, sourceOf } from './fileSources';

const rates = { audioBitsPerSecond: 64_000, videoBitsPerSecond: 2_000_000 };

function recordingOf(stream: MediaStream, kind: TakeKind) {
  const recorder = new MediaRecorder(stream, rates);
  const parts: Blob[] = [];
  recorder.ondataavailable = ({ data }) => parts.push(data);
  // It also stops by itself, when the device is unplugged.
  const stopped = new Promise(resolve => (recorder.onstop = resolve));
  recorder.start(1000);

  const sound = new AudioContext();
  const meter = sound.createAnalyser();
  const samples = new Float32Array(meter.fftSize);
  sound.createMediaStreamSource(stream).connect(meter);
  void stopped.then(() => sound.close());

  return {
    level() {
      meter.getFloatTimeDomainData(samples);
      return Math.sqrt(Math.min(1, Math.max(0, ...samples)));
    },
    async end() {
      recorder.stop();
      await stopped;
      const [webm, mp4] = kind === 'audio' ? ['weba', 'm4a'] : ['webm', 'mp4'];
      return new File(
        parts,
        `take.${parts[0]?.type.includes('mp4') ? mp4 : webm}`,
      );
    },
  };
}

async function stillOf(video: HTMLVideoElement) {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')!.drawImage(video, 0, 0);
  const picture = await canvas.convertToBlob({ type: 'image/jpeg' });
  return new File([picture], 'take.jpg');
}

async function switchOn(kind: TakeKind): Promise<Take> {
  const stream = await navigator.mediaDevices
    .getUserMedia({
      audio: kind !== 'photo',
      video: kind !== 'audio' && { width: kind === 'photo' ? 1920 : 1280 },
    })
    .catch(() => {
      throw new Refusal('media.refused.busy');
    });
  const switchOff = () => stream.getTracks().forEach(track => track.stop());

  const video = document.createElement('video');
  Object.assign(video, { muted: true, playsInline: true, srcObject: stream });
  video.style.cssText = 'display: block; width: 100%; max-height: 55vh';
  if (kind !== 'audio') await video.play();
  const show = (frame: HTMLDivElement | null) => frame?.append(video);

  let recording: ReturnType<typeof recordingOf> | undefined;
  return {
    Viewfinder: kind === 'audio' ? undefined : () => <div ref={show} />,
    record() {
      recording = recordingOf(stream, kind);
      return Promise.resolve();
    },
    level: () => recording?.level() ?? 0,
    finish: () =>
      (recording?.end() ?? stillOf(video)).then(sourceOf).finally(switchOff),
    discard: () => Promise.resolve(switchOff()),
  };
}

export const webCapture: Capture = {
  pickFromLibrary: () =>
    pickFromDisk({ multiple: true, accept: 'image/*,video/*' }),
  openCameraApp:
    'capture' in HTMLInputElement.prototype
      ? kind =>
          pickFromDisk({
            capture: 'environment',
            accept: kind === 'photo' ? 'image/*' : 'video/*',
          })
      : undefined,
  switchOn,
};
