import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { toIsoDate } from '../domain/dates';
import { useServices } from './appContext';

/** The device's local date, YYYY-MM-DD, refreshed when the app returns to the foreground. */
export function useToday(): string {
  const { clock } = useServices();
  const [, setRefreshDate] = useState('');

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      setRefreshDate(toIsoDate(clock.getNow())),
    );
    return () => subscription.remove();
  }, [clock]);

  return toIsoDate(clock.getNow());
}
