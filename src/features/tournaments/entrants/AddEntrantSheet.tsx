import { type ReactNode, useState } from 'react';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { PlayerPickerSheet } from '@/components/players/PlayerPickerSheet';
import { getPlayerKey } from '@/components/players/playerSearch';
import { isSideComplete, SIDE_SIZES } from '@/components/players/sideSizes';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useDisclosure } from '@/components/useDisclosure';
import type { MatchPlayer } from '@/sync';

import type { DrawModel } from '../drawModel';
import { useTournamentText } from '../drawText';
import { useAddEntrants, useClubPlayers } from './useAddEntrants';

type Props = {
  draw: DrawModel;
  /** The user, when they are entering their own pair or team. */
  fixedPlayer?: MatchPlayer;
  onClose: () => void;
};

/** Adds one entrant: a single player at a tap, or a pair or team once it is complete. */
export function AddEntrantSheet({ draw, fixedPlayer, onClose }: Props): ReactNode {
  const t = useTournamentText();
  const { id, groupId, sport, format } = draw.tournament;
  const [side, setSide] = useState(fixedPlayer ? [fixedPlayer] : []);
  const picker = useDisclosure();
  const { data: members = [] } = useClubPlayers(groupId);
  const { addEntrants, isPending } = useAddEntrants(id);
  const title = t(fixedPlayer ? `overview.enter.${format}` : `entrants.add.${format}`);
  const enteredPlayers = draw.entrants.flatMap(({ players }) => players);
  const pickerProps = { sport, candidates: members, excluded: [...enteredPlayers, ...side] };

  if (format === 'singles') {
    return (
      <PlayerPickerSheet
        {...pickerProps}
        isOpen
        title={title}
        onClose={onClose}
        onPick={(player) => addEntrants([[player]])}
      />
    );
  }
  return (
    <>
      <Sheet
        isOpen
        onClose={onClose}
        title={title}
        hasUnsavedInput={side.length > (fixedPlayer ? 1 : 0)}
        footer={
          <Button
            label={t('common:actions.save')}
            isDisabled={!isSideComplete(format, side)}
            isLoading={isPending}
            onPress={() => addEntrants([side], onClose)}
          />
        }
      >
        <ListCard>
          {side.map((player) => (
            <ListRow
              key={getPlayerKey(player)}
              avatar={<Avatar name={player.displayName} id={player.userId} photoUrl={player.photoUrl} size={32} />}
              title={player.displayName}
              control={
                player.userId !== fixedPlayer?.userId && (
                  <IconButton
                    icon="close"
                    tone="muted"
                    label={t('entrants.removePlayer', { name: player.displayName })}
                    onPress={() => setSide(side.filter((other) => other !== player))}
                  />
                )
              }
            />
          ))}
          {side.length < SIDE_SIZES[format].max && (
            <ListRow icon="plus" title={t('entrants.addPlayer')} onPress={picker.open} />
          )}
        </ListCard>
        {format === 'team' && (
          <Text variant="caption" tone="muted">
            {t('entrants.teamHint')}
          </Text>
        )}
      </Sheet>
      <PlayerPickerSheet
        {...pickerProps}
        isOpen={picker.isOpen}
        onClose={picker.close}
        onPick={(player) => setSide([...side, player])}
      />
    </>
  );
}
