import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useCurrentUser } from './currentUser';

/** A string that this device remembers for the signed-in account. It is undefined while loading, and null if unset. */
export function usePreference(name: string): [string | null | undefined, (value: string) => void] {
  const queryClient = useQueryClient();
  const storageKey = `preference.${useCurrentUser().id}.${name}`;
  const { data } = useQuery({
    queryKey: [storageKey],
    queryFn: () => AsyncStorage.getItem(storageKey),
    staleTime: 'static',
    gcTime: Infinity,
  });

  function setPreference(value: string): void {
    // At launch the read may still be in flight, and its older value would replace this one.
    void queryClient.cancelQueries({ queryKey: [storageKey] });
    queryClient.setQueryData([storageKey], value);
    void AsyncStorage.setItem(storageKey, value);
  }

  return [data, setPreference];
}
