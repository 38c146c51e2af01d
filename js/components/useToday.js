import dayjs from 'dayjs';
import {useEffect, useState} from 'react';
import {usePlatform} from '../context';
import {getToday} from '../domain/dates';

function getMsUntilMidnight() {
  return dayjs().add(1, 'day').startOf('day').diff(dayjs());
}

/** @returns {import('../domain/dates').CalendarDate} The device's date. The component renders again when it changes. */
export function useToday() {
  const {appState} = usePlatform();
  const [today, setToday] = useState(getToday);

  useEffect(() => {
    let timeoutId;

    function refreshToday() {
      setToday(getToday());
      clearTimeout(timeoutId);
      timeoutId = setTimeout(refreshToday, getMsUntilMidnight());
    }

    refreshToday();
    // Timers are suspended while the app is in the background.
    const unsubscribe = appState.subscribe(refreshToday);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [appState]);

  return today;
}
