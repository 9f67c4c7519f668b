import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Sport } from '@/scoring';
import { useCurrentUser } from '@/session/currentUser';
import { usePeople } from '@/session/usePeople';
import { useRecentMatches } from '@/session/useRecentMatches';
import type { MatchPlayer } from '@/sync';

import { Avatar } from '../Avatar';
import { FieldError } from '../FieldError';
import { ListCard } from '../ListCard';
import { ListRow } from '../ListRow';
import { MessageCard } from '../MessageCard';
import { SearchField } from '../SearchField';
import { Sheet, type SheetProps } from '../Sheet';
import { Text } from '../Text';
import { getPlayerKey, searchPlayers } from './playerSearch';
import { toMatchPlayer } from './toMatchPlayer';
import { usePlayerAvailability } from './usePlayerAvailability';
import { usePlayerCaption } from './usePlayerCaption';

const MAX_ROW_COUNT = 30;
const MAX_GUEST_NAME_LENGTH = 30;

type PickerProps = {
  sport: Sport;
  /** Replaces the default list, which is everyone whom the user may name in a match. */
  candidates?: MatchPlayer[];
  excluded: MatchPlayer[];
  isGuestAllowed?: boolean;
  onPick: (player: MatchPlayer) => void;
};

type Props = PickerProps & Pick<SheetProps, 'isOpen' | 'onClose'> & { title?: string };

/** Picks one player or guest, then closes. */
export function PlayerPickerSheet({ isOpen, onClose, title, onPick, ...pickerProps }: Props): ReactNode {
  const { t } = useTranslation('matchSetup');

  function pickPlayer(player: MatchPlayer): void {
    onClose();
    onPick(player);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title ?? t('players.pickerTitle')} isFullHeight>
      <PlayerPicker {...pickerProps} onPick={pickPlayer} onClose={onClose} />
    </Sheet>
  );
}

/** The user, then recent players and guests, then everyone else. */
function useDefaultCandidates(): MatchPlayer[] {
  const user = useCurrentUser();
  const { data: people = [] } = usePeople();
  const isAvailable = usePlayerAvailability();
  const recentPlayers = useRecentMatches()
    .matches.flatMap(({ sideA, sideB }) => [...sideA, ...sideB])
    .filter(isAvailable);
  return [toMatchPlayer(user), ...recentPlayers, ...people.map(toMatchPlayer)];
}

function NoCandidates({ onClose }: Pick<Props, 'onClose'>): ReactNode {
  const { t } = useTranslation('matchSetup');

  function openAddFriend(): void {
    onClose();
    router.push('/friends/add');
  }

  return (
    <MessageCard
      icon="account-plus-outline"
      title={t('players.none.title')}
      message={t('players.none.message')}
      action={{ label: t('players.none.action'), onPress: openAddFriend }}
    />
  );
}

function PlayerPicker({
  sport,
  candidates,
  excluded,
  isGuestAllowed = true,
  onPick,
  onClose,
}: PickerProps & Pick<Props, 'onClose'>): ReactNode {
  const { t } = useTranslation('matchSetup');
  const getCaption = usePlayerCaption(sport);
  const defaultCandidates = useDefaultCandidates();
  const [searchText, setSearchText] = useState('');

  const players = searchPlayers({ candidates: candidates ?? defaultCandidates, excluded, searchText }).filter(
    ({ userId }) => isGuestAllowed || userId !== null,
  );
  const guest = { userId: null, displayName: searchText.trim().replace(/\s+/g, ' ') };
  const isGuestNameTooLong = isGuestAllowed && guest.displayName.length > MAX_GUEST_NAME_LENGTH;
  const isGuestListed = [...players, ...excluded].some((player) => getPlayerKey(player) === getPlayerKey(guest));
  const isGuestOffered = isGuestAllowed && guest.displayName !== '' && !isGuestNameTooLong && !isGuestListed;

  if (!candidates && !isGuestAllowed && searchText === '' && players.length === 0)
    return <NoCandidates onClose={onClose} />;
  return (
    <>
      <SearchField
        value={searchText}
        onChangeText={setSearchText}
        placeholder={t(isGuestAllowed ? 'players.search' : 'players.searchMembers')}
      />
      {isGuestNameTooLong && <FieldError message={t('players.guestTooLong', { count: MAX_GUEST_NAME_LENGTH })} />}
      {players.length > 0 || isGuestOffered ? (
        <ListCard>
          {players.slice(0, MAX_ROW_COUNT).map((player) => (
            <ListRow
              key={getPlayerKey(player)}
              avatar={<Avatar name={player.displayName} id={player.userId} photoUrl={player.photoUrl} />}
              title={player.displayName}
              subtitle={getCaption(player)}
              hasChevron={false}
              onPress={() => onPick(player)}
            />
          ))}
          {isGuestOffered && (
            <ListRow
              icon="account-plus"
              title={t('players.addGuest', { name: guest.displayName })}
              subtitle={t('players.guestHint')}
              hasChevron={false}
              onPress={() => onPick(guest)}
            />
          )}
        </ListCard>
      ) : (
        <Text variant="bodySmall" tone="muted" align="center">
          {t(searchText === '' && isGuestAllowed ? 'players.nobody' : 'players.noMatch')}
        </Text>
      )}
      {players.length > MAX_ROW_COUNT && (
        <Text variant="caption" tone="muted" align="center">
          {t('players.more', { count: players.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </>
  );
}
