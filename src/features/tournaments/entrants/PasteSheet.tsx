import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { QueryFallback } from '@/components/QueryFallback';
import { Sheet } from '@/components/Sheet';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';

import { type DrawModel, MAX_ENTRANT_COUNT } from '../drawModel';
import { useTournamentText } from '../drawText';
import { parseEntrantList } from './parseEntrantList';
import { useAddEntrants, useClubPlayers } from './useAddEntrants';

const MAX_TEXT_LENGTH = 20_000;

export function PasteSheet({ draw, onClose }: { draw: DrawModel; onClose: () => void }): ReactNode {
  const t = useTournamentText();
  const { id, groupId, format } = draw.tournament;
  const [text, setText] = useState('');
  const membersQuery = useClubPlayers(groupId);
  const { addEntrants, isPending } = useAddEntrants(id);

  const entered = draw.entrants.map(({ players }) => players);
  const { sides, skippedLines, errors } = parseEntrantList({ text, format, members: membersQuery.data ?? [], entered });
  const players = sides.flat();
  const guestCount = players.filter(({ userId }) => userId === null).length;
  const vacancyCount = MAX_ENTRANT_COUNT - entered.length;

  function getError(): string | undefined {
    if (errors[0]) return t(`paste.errors.${errors[0].code}`, { line: errors[0].line });
    if (sides.length <= vacancyCount) return undefined;
    return t('paste.errors.tooMany', { count: vacancyCount, listCount: sides.length });
  }
  const error = getError();

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('entrants.paste')}
      hasUnsavedInput={text !== ''}
      footer={
        <Button
          label={t('paste.submit', { count: sides.length })}
          // Without the member list, every member would be entered as a guest.
          isDisabled={sides.length === 0 || error !== undefined || !membersQuery.data}
          isLoading={isPending}
          onPress={() => addEntrants(sides, onClose)}
        />
      }
    >
      <TextField
        label={t('paste.label')}
        hint={t(`paste.hints.${format}`)}
        error={error}
        value={text}
        onChangeText={setText}
        maxLength={MAX_TEXT_LENGTH}
        multiline
        autoCapitalize="words"
        autoCorrect={false}
        style={styles.input}
      />
      {!membersQuery.data && <QueryFallback query={membersQuery} skeleton={<Skeleton height={20} />} />}
      {membersQuery.data && sides.length > 0 && (
        <Text variant="label" tone="primary">
          {t('paste.summary', { memberCount: players.length - guestCount, guestCount })}
        </Text>
      )}
      {skippedLines.length > 0 && (
        <Text variant="bodySmall" tone="muted">
          {t('paste.skipped', { names: skippedLines.join(', ') })}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ input: { height: 160 } });
