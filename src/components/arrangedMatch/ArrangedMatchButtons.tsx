import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type TypedResult, useMatchActions } from '@/sync';

import { Button } from '../Button';
import { getSideNames } from '../match/matchSides';
import { Stack } from '../Stack';
import { TypedScoreSheet } from '../typedScore/TypedScoreSheet';
import { useDisclosure } from '../useDisclosure';
import { type ArrangedMatch, useArrangedMatch } from './useArrangedMatch';

/** The match's next step and, until it has started, a way to type its score. */
export function ArrangedMatchButtons({ match, isCompact }: { match: ArrangedMatch; isCompact?: boolean }): ReactNode {
  const { t } = useTranslation('arrangedMatch');
  const { createTypedMatch } = useMatchActions();
  const { stage, label, onPress } = useArrangedMatch(match);
  const sheet = useDisclosure();
  const { setup } = match;

  function saveResult(result: TypedResult): void {
    sheet.close();
    router.push(`/matches/${createTypedMatch(setup, result)}`);
  }

  return (
    <Stack gap="xs">
      <Button
        variant={isCompact ? 'secondary' : 'primary'}
        size={isCompact ? 'small' : 'regular'}
        icon={stage === 'submitted' ? undefined : 'play'}
        label={label}
        onPress={onPress}
      />
      {stage === 'unstarted' && <Button variant="text" size="small" label={t('enterScore')} onPress={sheet.open} />}
      <TypedScoreSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        sport={setup.sport}
        options={setup.options}
        sideNames={getSideNames(setup)}
        canAbandon={false}
        onSubmit={saveResult}
      />
    </Stack>
  );
}
