import moment from 'moment';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDay } from '../store/calendar';

function watchMidnight(onChange: () => void) {
  let midnight: ReturnType<typeof setTimeout>;
  function look() {
    onChange();
    clearTimeout(midnight);
    midnight = setTimeout(look, moment().endOf('day').diff(moment()) + 1);
  }
  look();
  // A timer stands still while the device sleeps.
  const waking = AppState.addEventListener('change', look);
  return () => {
    clearTimeout(midnight);
    waking.remove();
  };
}

/** The device's day, which changes at midnight. */
export const useToday = () =>
  useSyncExternalStore(watchMidnight, () => localDay(Date.now()));
