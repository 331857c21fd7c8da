import Voice from '@react-native-voice/voice';
import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { Access, Permissions, Sensor } from '../ports/capture';

function needed(sensor: Sensor): Permission[] {
  const { IOS, ANDROID } = PERMISSIONS;
  if (Platform.OS === 'android') {
    return [sensor === 'camera' ? ANDROID.CAMERA : ANDROID.RECORD_AUDIO];
  }
  if (sensor === 'dictation') return [IOS.MICROPHONE, IOS.SPEECH_RECOGNITION];
  return [sensor === 'camera' ? IOS.CAMERA : IOS.MICROPHONE];
}

/** The library calls a permission "denied" while the system may still ask for it. */
const meanings: Record<PermissionStatus, Access> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'unasked',
  blocked: 'denied',
  unavailable: 'unsupported',
};

async function accessTo(sensor: Sensor, find: typeof check) {
  // On iOS this call would itself ask the user, and a recogniser is always there.
  if (sensor === 'dictation' && Platform.OS === 'android') {
    if (!(await Voice.isAvailable())) return 'unsupported';
  }
  for (const permission of needed(sensor)) {
    const access = meanings[await find(permission)];
    if (access !== 'granted') return access;
  }
  return 'granted';
}

export const nativePermissions: Permissions = {
  check: sensor => accessTo(sensor, check),
  async request(sensor) {
    const access = await accessTo(sensor, request);
    return access === 'unasked' ? 'denied' : access;
  },
  openSettings: () => openSettings(),
};
