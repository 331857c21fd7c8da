import type { ComponentType } from 'react';
import type { SourceFile } from './files';

export type Sensor = 'camera' | 'microphone' | 'dictation';

export type Access = 'granted' | 'unasked' | 'denied' | 'unsupported';

export interface Permissions {
  check(sensor: Sensor): Promise<Access>;
  /** Has the system ask the user, if it still may. */
  request(sensor: Sensor): Promise<Exclude<Access, 'unasked'>>;
  /** A page cannot open its browser's settings. */
  openSettings?: () => Promise<void>;
}

export type TakeKind = 'photo' | 'video' | 'audio';

/** A camera or a microphone that is switched on. */
export interface Take {
  Viewfinder?: ComponentType;
  /** Begins a recording. A photo needs none. */
  record(): Promise<void>;
  /** How loud it is now, from 0 to 1. */
  level(): number;
  /** Switches off, and gives the photo or the recording. */
  finish(): Promise<SourceFile>;
  discard(): Promise<void>;
}

export interface Capture {
  /** Both give null when the user backs out. */
  pickFromLibrary(): Promise<SourceFile[] | null>;
  /** Absent on a desktop, which has no camera app. */
  openCameraApp?: (kind: 'photo' | 'video') => Promise<SourceFile[] | null>;
  /** For audio, and for the camera where there is no camera app. */
  switchOn(kind: TakeKind): Promise<Take>;
}
