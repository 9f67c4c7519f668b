import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { Tournament } from '@/api/generated';
import { reorderEntrantsMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Hero } from '@/components/Hero';
import { Icon, type IconName } from '@/components/Icon';
import { joinCaption } from '@/components/match/matchCaptions';
import { MessageCard } from '@/components/MessageCard';
import { Row } from '@/components/Row';
import { useOptionsSummary } from '@/components/scoringOptions/useOptionsSummary';
import { SectionHeader } from '@/components/SectionHeader';
import { Stack } from '@/components/Stack';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { useDisclosure } from '@/components/useDisclosure';

import { type DrawModel, MAX_ENTRANT_COUNT } from '../drawModel';
import { formatDates, formatDiscipline, useTournamentText } from '../drawText';
import { AddEntrantSheet } from './AddEntrantSheet';
import { EntrantList } from './EntrantList';
import { PasteSheet } from './PasteSheet';

/** A tournament before its draw: the set-up and the entrants. */
export function EntriesView({ draw }: { draw: DrawModel }): ReactNode {
  const t = useTournamentText();
  const addSheet = useDisclosure();
  const pasteSheet = useDisclosure();
  const reordering = useMutation(reorderEntrantsMutation());
  const { id, format, canManage, isSeededManually } = draw.tournament;
  const count = draw.entrants.length;
  const seedByRating = {
    label: t('entrants.seedByRating'),
    onPress: () => reordering.mutate({ path: { id }, body: { entrantIds: null } }),
  };

  return (
    <>
      <SetupHero tournament={draw.tournament} />
      <SectionHeader
        icon="account-group"
        title={count > 0 ? t('entrantCount', { count }) : t('entrants.title')}
        action={canManage && isSeededManually ? seedByRating : undefined}
      />
      {canManage && count < MAX_ENTRANT_COUNT && (
        <ButtonRow>
          <Button
            variant="secondary"
            size="small"
            icon="plus"
            label={t(`entrants.add.${format}`)}
            onPress={addSheet.open}
          />
          <Button
            variant="secondary"
            size="small"
            icon="content-paste"
            label={t('entrants.paste')}
            onPress={pasteSheet.open}
          />
        </ButtonRow>
      )}
      {count > 0 ? (
        <>
          <EntrantList draw={draw} />
          <Text variant="caption" tone="muted" align="center">
            {t(isSeededManually ? 'entrants.seededManually' : 'entrants.seededByRating')}
          </Text>
        </>
      ) : (
        <MessageCard
          icon="account-plus-outline"
          title={t('entrants.emptyTitle')}
          message={t(canManage ? 'entrants.emptyOrganiser' : 'entrants.emptyMember')}
        />
      )}
      {addSheet.isOpen && <AddEntrantSheet draw={draw} onClose={addSheet.close} />}
      {pasteSheet.isOpen && <PasteSheet draw={draw} onClose={pasteSheet.close} />}
    </>
  );
}

/** "09:00" from the API's "09:00:00". */
function formatTimeOfDay(time: string): string {
  return time.slice(0, 5);
}

function SetupHero({ tournament }: { tournament: Tournament }): ReactNode {
  const t = useTournamentText();
  const { type, status, courtCount, slotMinutes } = tournament;
  const hours = `${formatTimeOfDay(tournament.dailyStartTime)}–${formatTimeOfDay(tournament.dailyEndTime)}`;
  const openNote = tournament.isEntered ? 'overview.enteredNote' : 'overview.openNote';
  const details: [IconName, string][] = [
    ['calendar', joinCaption(formatDates(tournament), hours)],
    ['map-marker-outline', t('overview.courts', { count: courtCount, minutes: slotMinutes })],
    ['tune-variant', useOptionsSummary(tournament.options)],
  ];

  return (
    <Hero
      overline={t(`types.${type}`)}
      title={formatDiscipline(t, tournament)}
      trailing={<StatusPill label={t(`statuses.${status}`)} tone="accent" />}
    >
      <Stack gap="xs">
        {details.map(([icon, text]) => (
          <Row key={icon}>
            <Icon name={icon} size={16} tone="primary" />
            <Text variant="bodySmall">{text}</Text>
          </Row>
        ))}
      </Stack>
      <Text variant="bodySmall" tone="muted">
        {t(status === 'draft' ? 'overview.draftNote' : openNote)}
      </Text>
    </Hero>
  );
}
