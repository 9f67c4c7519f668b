import { useMutation } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useEffect, useEffectEvent } from 'react';

import { INLINE_ERROR } from '@/api/queryClient';
import { useCurrentUser } from '@/session/currentUser';
import { useUpdateMeOptions } from '@/session/useUpdateMeOptions';

/** Sends the phone's time zone, which decides the user's streak weeks, at each launch and change where it differs. */
export function TimeZoneSync(): null {
  const [{ timeZone: deviceTimeZone }] = useCalendars();
  const user = useCurrentUser();
  const update = useMutation({ ...useUpdateMeOptions(), ...INLINE_ERROR });
  // Does not react to the stored zone, or two phones in different zones would overwrite each other without end.
  const saveTimeZone = useEffectEvent((timeZone: string) => {
    if (timeZone !== user.timeZone) update.mutate({ body: { timeZone } });
  });
  useEffect(() => {
    if (deviceTimeZone) saveTimeZone(deviceTimeZone);
  }, [deviceTimeZone]);
  return null;
}
