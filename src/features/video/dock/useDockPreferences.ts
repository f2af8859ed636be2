import { useQuery, useQueryClient } from '@tanstack/react-query';
import * as v from 'valibot';
import { runWrite } from '../../../database/hooks/failedWrites';
import { useServices } from '../../../services/Services';
import { DEFAULT_PLAYER_HEIGHT, MIN_PLAYER_SIZE } from './dockLayout';

const STORAGE_KEY = 'videoDock';

const preferencesSchema = v.object({
  playerHeight: v.pipe(v.number(), v.minValue(MIN_PLAYER_SIZE)),
  isCollapsed: v.boolean(),
  isCollapsedInPlaylist: v.boolean(),
});

export type DockPreferences = v.InferOutput<typeof preferencesSchema>;

const storedPreferencesSchema = v.fallback(
  v.pipe(v.string(), v.parseJson(), preferencesSchema),
  {
    playerHeight: DEFAULT_PLAYER_HEIGHT,
    isCollapsed: false,
    isCollapsedInPlaylist: false,
  },
);

/** The device's dock settings, which are undefined until they have been read. */
export function useDockPreferences(): [
  DockPreferences | undefined,
  (changes: Partial<DockPreferences>) => void,
] {
  const { keyValueStore } = useServices();
  const queryClient = useQueryClient();
  const { data: preferences } = useQuery({
    queryKey: [STORAGE_KEY],
    queryFn: async () =>
      v.parse(
        storedPreferencesSchema,
        await keyValueStore.getItem(STORAGE_KEY).catch(() => null),
      ),
    gcTime: Infinity,
  });

  const updatePreferences = (changes: Partial<DockPreferences>) => {
    const updated = queryClient.setQueryData<DockPreferences>(
      [STORAGE_KEY],
      current => current && { ...current, ...changes },
    );
    runWrite(STORAGE_KEY, () =>
      keyValueStore.setItem(STORAGE_KEY, JSON.stringify(updated)),
    );
  };
  return [preferences, updatePreferences];
}
