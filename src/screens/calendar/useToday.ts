import moment from 'moment';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { localDay } from '../../store/calendar';

/** The device's day, which changes at midnight. */
export function useToday(): string {
  const [today, setToday] = useState(() => localDay(Date.now()));
  useEffect(() => {
    let midnight: ReturnType<typeof setTimeout>;
    function look() {
      setToday(localDay(Date.now()));
      clearTimeout(midnight);
      midnight = setTimeout(look, moment().endOf('day').diff(moment()) + 1);
    }
    look();
    const waking = AppState.addEventListener('change', look);
    return () => {
      clearTimeout(midnight);
      waking.remove();
    };
  }, []);
  return today;
}
