import type { Language } from '@logbook/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { usePlatform } from '../../platform/platform-context';
import type { ColorScheme } from '../../platform/system-services';

/** Settings of the phone rather than of a member, so that they also apply on the sign-in screen. */
interface Preferences {
  colorScheme: ColorScheme | 'system';
  language: Language | 'system';
}

interface PreferencesState {
  preferences: Preferences;
  isLoaded: boolean;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

const PREFERENCES_KEY = 'preferences';
const DEFAULT_PREFERENCES: Preferences = { colorScheme: 'system', language: 'system' };

export function usePreferences(): PreferencesState {
  const { keystore } = usePlatform();
  const queryClient = useQueryClient();
  const { data: storedPreferences, isPending } = useQuery({
    queryKey: [PREFERENCES_KEY],
    queryFn: async () => JSON.parse((await keystore.getItem(PREFERENCES_KEY)) ?? '{}') as Partial<Preferences>,
    retryOnMount: false,
  });
  const preferences = { ...DEFAULT_PREFERENCES, ...storedPreferences };

  async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
    const updatedPreferences = { ...preferences, ...changes };
    await keystore.setItem(PREFERENCES_KEY, JSON.stringify(updatedPreferences));
    queryClient.setQueryData([PREFERENCES_KEY], updatedPreferences);
  }

  return { preferences, isLoaded: !isPending, updatePreferences };
}
