import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { Settings } from '../../domain/settings';
import { useServices } from '../../services/Services';
import { getSettings, updateSettings } from '../settingsRepository';
import { runWrite } from './failedWrites';

const SETTINGS_KEY = ['settings'];

export function useSettings(): UseQueryResult<Settings> {
  const { database } = useServices();
  return useQuery({
    queryKey: SETTINGS_KEY,
    queryFn: () => getSettings(database),
    gcTime: Infinity,
  });
}

export type UpdateSettings = (
  getChanges: (settings: Settings) => Partial<Settings>,
) => void;

/** Returns a function that shows a change at once and stores it in the background. */
export function useUpdateSettings(): UpdateSettings {
  const { database } = useServices();
  const queryClient = useQueryClient();
  return getChanges => {
    const settings = queryClient.setQueryData<Settings>(
      SETTINGS_KEY,
      current => current && { ...current, ...getChanges(current) },
    );
    if (settings) {
      runWrite('settings', () => updateSettings(database, settings));
    }
  };
}
