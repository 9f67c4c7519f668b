import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { DrawPreview } from '@/api/generated';
import { previewDrawOptions, publishDrawMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { CardSkeleton } from '@/components/CardSkeleton';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { useDisclosure } from '@/components/useDisclosure';
import { formatDeadline } from '@/format/dates';

import { DrawTabs } from './draw/DrawTabs';
import { useDrawModel } from './drawQueries';
import { useTournamentText } from './drawText';

export function DrawPreviewScreen({ tournamentId }: { tournamentId: string }): ReactNode {
  const t = useTournamentText();
  // Never cached: entrants and ratings change without this device knowing.
  const query = useQuery({ ...previewDrawOptions({ path: { id: tournamentId } }), gcTime: 0 });

  if (query.data) return <LoadedPreview preview={query.data} onRefresh={query.refetch} />;
  return (
    <Screen title={t('preview.title')}>
      <QueryFallback query={query} skeleton={<CardSkeleton height={320} />} />
    </Screen>
  );
}

function LoadedPreview({ preview, onRefresh }: { preview: DrawPreview; onRefresh: () => Promise<unknown> }): ReactNode {
  const t = useTournamentText();
  const draw = useDrawModel(preview.draw);
  const dialog = useDisclosure();
  const { id } = draw.tournament;
  const publication = useMutation({ ...publishDrawMutation(), onSettled: dialog.close });
  const time = formatDeadline(preview.endsAt);
  const { matchCount } = preview;
  const shownCount = draw.fixtures.length;
  const summary =
    shownCount < matchCount
      ? t('preview.partialSummary', { matchCount, time, shownCount })
      : t('preview.summary', { count: matchCount, time });

  function publishDraw(): void {
    publication.mutate(
      { path: { id }, body: { entrantIds: draw.entrants.map((entrant) => entrant.id) } },
      { onSuccess: () => router.dismissTo(`/tournaments/${id}`), onError: () => void onRefresh() },
    );
  }

  return (
    <Screen
      title={t('preview.title')}
      isScrollable={false}
      footer={<Button label={t('preview.publish')} isDisabled={!preview.fitsDates} onPress={dialog.open} />}
    >
      {preview.fitsDates ? (
        <Notice isStrip tone="primary" icon="clock-outline" message={summary} />
      ) : (
        <Notice
          isStrip
          icon="calendar-alert"
          message={t('preview.overrun', { time })}
          action={{ label: t('common:actions.edit'), onPress: () => router.push(`/tournaments/${id}/edit`) }}
        />
      )}
      <DrawTabs draw={draw} onRefresh={onRefresh} isPreview />
      <ConfirmDialog
        isOpen={dialog.isOpen}
        onClose={dialog.close}
        title={t('preview.confirmTitle')}
        message={t('preview.confirmMessage')}
        confirmLabel={t('preview.confirm')}
        onConfirm={publishDraw}
        isLoading={publication.isPending}
      />
    </Screen>
  );
}
