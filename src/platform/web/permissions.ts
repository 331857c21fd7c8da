import type { Permissions, Sensor } from '../ports/capture';
import { recognizer } from './speech';

const lacks = (sensor: Sensor) =>
  !navigator.mediaDevices || (sensor === 'dictation' && !recognizer());

export const webPermissions: Permissions = {
  async check(sensor) {
    if (lacks(sensor)) return 'unsupported';
    const name = sensor === 'camera' ? sensor : 'microphone';
    const { state } = await navigator.permissions.query({ name });
    return state === 'prompt' ? 'unasked' : state;
  },
  async request(sensor) {
    const known = await webPermissions.check(sensor);
    if (known !== 'unasked') return known;
    try {
      const stream = await navigator.mediaDevices.getUserMedia(
        sensor === 'camera' ? { video: true } : { audio: true },
      );
      stream.getTracks().forEach(track => track.stop());
      return 'granted';
    } catch (error) {
      return (error as Error).name === 'NotAllowedError'
        ? 'denied'
        : 'unsupported';
    }
  },
};
