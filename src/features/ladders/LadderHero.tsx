import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ladder } from '@/api/generated';
import { joinLadderMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { Hero } from '@/components/Hero';
import { joinCaption } from '@/components/match/matchCaptions';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { formatOrdinal } from '@/format/numbers';

export function LadderHero({ ladder }: { ladder: Ladder }): ReactNode {
  const { t } = useTranslation(['ladders', 'common']);
  const join = useMutation(joinLadderMutation());
  const { ownPosition, isClosed } = ladder;

  function getTitle(): string {
    if (ownPosition === null) return t(isClosed ? 'hero.closedTitle' : 'hero.notJoined');
    return t(isClosed ? 'hero.finalPosition' : 'hero.position', { position: formatOrdinal(ownPosition) });
  }

  function getMessage(): string {
    if (isClosed) return t('hero.closed');
    const rules = ownPosition === 1 ? t('hero.top') : t('hero.rules', { count: ladder.challengeRange });
    return ladder.hasForfeits ? `${rules} ${t('hero.forfeits')}` : rules;
  }

  return (
    <Hero
      overline={joinCaption(t(`common:sports.${ladder.sport}`), t('playerCount', { count: ladder.playerCount }))}
      title={getTitle()}
      trailing={isClosed && <StatusPill tone="neutral" label={t('closed')} />}
    >
      <Text variant="bodySmall">{getMessage()}</Text>
      {ownPosition === null && !isClosed && (
        <Button
          variant="accent"
          label={t(ladder.playerCount === 0 ? 'hero.joinFirst' : 'hero.join')}
          isLoading={join.isPending}
          onPress={() => join.mutate({ path: { id: ladder.id } })}
        />
      )}
    </Hero>
  );
}
