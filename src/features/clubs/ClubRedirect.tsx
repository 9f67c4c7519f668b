import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { useCurrentClub } from '@/session/currentClub';

import { ClubLoader } from './ClubLoader';
import { returnToClubsTab } from './clubNavigation';

type Props = { clubId: string; section?: string };

function ClubSelection({ clubId, section }: Props): ReactNode {
  const { selectClub } = useCurrentClub();
  const openClub = useEffectEvent(() => {
    selectClub(clubId);
    returnToClubsTab(section);
  });
  useEffect(() => openClub(), []);
  return null;
}

/** A club has no page of its own: a link to one makes it the current club on the Clubs tab. */
export function ClubRedirect(props: Props): ReactNode {
  return <ClubLoader clubId={props.clubId}>{() => <ClubSelection {...props} />}</ClubLoader>;
}
