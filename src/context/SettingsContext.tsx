import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useObserved } from '../hooks/useObserved';
import type { ThemeColor } from '../theme/hues';
import { LookContext, lookOf } from '../theme/look';
import type { Tone } from '../theme/palette';
import { observable } from '../utils/observable';
import { Refusal } from '../utils/refusal';
import { useAdapters } from './AdaptersContext';
import { useOverlay } from './OverlayContext';
import { requiredContext } from './required';

export interface DeviceSettings {
  themeColor: ThemeColor;
  mode: 'light' | 'dark' | 'system';
  tone: Tone;
  /** The format of notes that a link, a shortcut or a view creates. */
  defaultFormat: 'markdown' | 'rich' | 'plain';
  markdownView: 'write' | 'split' | 'read';
  textSize: 14 | 16 | 18 | 21;
  wordWrap: boolean;
  focusMode: boolean;
  spellCheck: boolean;
  sidePane: boolean;
  /** Null follows the device. */
  dictationLanguage: string | null;
  /** The user agreed that speech may be recognised off the device. */
  dictationMayLeave: boolean;
  workspaceId: string | null;
}

const KEY = 'quipu.settings';

const defaults: DeviceSettings = {
  themeColor: 'glacier',
  mode: 'system',
  tone: 'chic',
  defaultFormat: 'markdown',
  markdownView: 'write',
  textSize: 16,
  wordWrap: true,
  focusMode: false,
  spellCheck: true,
  sidePane: true,
  dictationLanguage: null,
  dictationMayLeave: false,
  workspaceId: null,
};

const [SettingsContext, useSettings] = requiredContext<{
  settings: DeviceSettings;
  change: (changes: Partial<DeviceSettings>) => void;
}>('Settings');

export { useSettings };

async function storedSettings(): Promise<DeviceSettings> {
  const stored = (await AsyncStorage.getItem(KEY)) ?? '{}';
  return { ...defaults, ...(JSON.parse(stored) as Partial<DeviceSettings>) };
}

/** The device's settings, and the look that follows from them. */
export function SettingsProvider({ children }: { children: ReactNode }) {
  const { paintFrame } = useAdapters();
  const overlay = useOverlay();
  const [current] = useState(() => observable<DeviceSettings | null>(null));
  const settings = useObserved(current);

  useEffect(() => {
    storedSettings().then(current.set, () => current.set(defaults));
  }, [current]);

  const change = useMemo(
    () => (changes: Partial<DeviceSettings>) => {
      const next = { ...defaults, ...current.get(), ...changes };
      current.set(next);
      AsyncStorage.setItem(KEY, JSON.stringify(next)).catch(() =>
        overlay.fail(new Refusal('settings.notSaved')),
      );
    },
    [current, overlay],
  );
  const value = useMemo(
    () => settings && { settings, change },
    [settings, change],
  );

  const { themeColor, mode, tone } = settings ?? defaults;
  const system = useColorScheme();
  const dark = (mode === 'system' ? system : mode) === 'dark';
  const look = useMemo(
    () => lookOf(themeColor, dark, tone),
    [themeColor, dark, tone],
  );
  const loaded = settings !== null;
  useEffect(() => {
    if (loaded) paintFrame(look, mode === 'system');
  }, [loaded, paintFrame, look, mode]);

  return (
    value && (
      <SettingsContext value={value}>
        <LookContext value={look}>{children}</LookContext>
      </SettingsContext>
    )
  );
}
