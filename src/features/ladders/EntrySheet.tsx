import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LadderDetail, LadderEntry } from '@/api/generated';
import { moveLadderPlayerMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import { formatDeadline } from '@/format/dates';
import { getFirstName } from '@/format/names';
import { formatOrdinal } from '@/format/numbers';

import { type Eligibility, getEligibility } from './eligibility';
import { openChallengeForm } from './ladderRoutes';

type Props = { ladder: LadderDetail; entry: LadderEntry; isOpen: boolean; onClose: () => void; onRemove: () => void };

function ReasonNotice({ eligibility, name }: { eligibility: Eligibility; name: string }): ReactNode {
  const { t } = useTranslation('ladders');
  if (eligibility.kind === 'available' || eligibility.kind === 'own') return null;
  const message = t(`reasons.${eligibility.kind}`, {
    name,
    position: eligibility.kind === 'outOfRange' ? formatOrdinal(eligibility.requiredPosition) : '',
    time: eligibility.kind === 'cooldown' ? formatDeadline(eligibility.availableAt) : '',
  });
  return <Notice tone="neutral" icon="information-outline" message={message} />;
}

function PositionEditor({ ladder, entry, onClose }: Pick<Props, 'ladder' | 'entry' | 'onClose'>): ReactNode {
  const { t } = useTranslation('ladders');
  const [position, setPosition] = useState(entry.position);
  const move = useMutation({ ...moveLadderPlayerMutation(), onSuccess: onClose });
  const isMoved = position !== entry.position;
  return (
    <>
      <ListCard>
        <Stepper
          label={t('player.position')}
          value={position}
          onChange={setPosition}
          min={1}
          max={ladder.playerCount}
          formatValue={formatOrdinal}
        />
      </ListCard>
      {/* Always rendered: a sheet that grew after the first step would put another control under the finger. */}
      <Button
        label={isMoved ? t('player.moveTo', { position: formatOrdinal(position) }) : t('player.move')}
        isDisabled={!isMoved}
        isLoading={move.isPending}
        onPress={() => move.mutate({ path: { id: ladder.id, user_id: entry.player.id }, body: { position } })}
      />
    </>
  );
}

/** What the user can do about one player, or why not. */
export function EntrySheet({ ladder, entry, isOpen, onClose, onRemove }: Props): ReactNode {
  const { t } = useTranslation('ladders');
  const { id, displayName } = entry.player;
  const eligibility = getEligibility(ladder, entry);
  const canEdit = ladder.canManage && !ladder.isClosed;

  function closeThen(navigate: () => void): () => void {
    return () => {
      onClose();
      navigate();
    };
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('player.title', { position: formatOrdinal(entry.position), name: displayName })}
    >
      <ReasonNotice eligibility={eligibility} name={getFirstName(displayName)} />
      <ListCard>
        {eligibility.kind === 'available' && (
          <ListRow
            icon="sword-cross"
            title={t('positions.challenge')}
            onPress={closeThen(() => openChallengeForm(ladder, id))}
          />
        )}
        {eligibility.kind === 'open' && (
          <ListRow
            icon="sword-cross"
            title={t('player.seeChallenge')}
            onPress={closeThen(() => router.push(`/challenges/${eligibility.challengeId}`))}
          />
        )}
        <ListRow icon="account" title={t('player.profile')} onPress={closeThen(() => router.push(`/players/${id}`))} />
        {canEdit && <ListRow icon="account-remove" title={t('player.remove')} onPress={onRemove} isDestructive />}
      </ListCard>
      {canEdit && <PositionEditor key={id} ladder={ladder} entry={entry} onClose={onClose} />}
    </Sheet>
  );
}
