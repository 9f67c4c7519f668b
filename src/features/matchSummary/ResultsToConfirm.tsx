import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Match } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { formatEndReason, joinCaption } from '@/components/match/matchCaptions';
import { MatchCard } from '@/components/match/MatchCard';
import { isAwaitingUser } from '@/components/match/matchPermissions';
import { toAvatarSubject } from '@/components/match/MatchScoreboard';
import { findPlayer, findUserSide } from '@/components/match/matchSides';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatTimeFromNow } from '@/format/dates';
import { getFirstName } from '@/format/names';
import { formatScoreLine } from '@/format/scores';
import { useCurrentUser } from '@/session/currentUser';
import { useOpenMatches } from '@/session/useOpenMatches';
import { MIN_TOUCH_SIZE } from '@/theme';

import { ConfirmationButtons } from './ConfirmationButtons';

function ResultToConfirmCard({ match }: { match: Match }): ReactNode {
  const { t } = useTranslation(['matchSummary', 'common']);
  const side = findUserSide(match, useCurrentUser().id) ?? 'A';
  const scorer = findPlayer(match, match.createdBy);
  const name = scorer ? getFirstName(scorer.displayName) : t('toConfirm.scorer');
  const score = formatScoreLine(match.sport, match.sets, side);
  const openSummary = (): void => router.push(`/matches/${match.id}`);

  return (
    <Card>
      <Touchable onPress={openSummary}>
        <Row gap="md" style={styles.claim}>
          <Avatar {...(scorer ? toAvatarSubject(scorer) : { name })} />
          <Stack gap="none" isFlexible>
            <Text variant="label">
              {t(match.winner === side ? 'toConfirm.youWon' : 'toConfirm.youLost', { name, score })}
            </Text>
            <Text variant="caption" tone="muted">
              {joinCaption(
                t(`common:sports.${match.sport}`),
                formatEndReason(match),
                match.autoConfirmAt && t('toConfirm.autoConfirm', { time: formatTimeFromNow(match.autoConfirmAt) }),
              )}
            </Text>
          </Stack>
        </Row>
      </Touchable>
      <ConfirmationButtons match={match} size="small" onConfirmed={openSummary} />
    </Card>
  );
}

export function ResultsToConfirm(): ReactElement[] {
  return useOpenMatches()
    .filter(isAwaitingUser)
    .map((match) =>
      match.serverMatch?.canConfirm ? (
        <ResultToConfirmCard key={match.id} match={match.serverMatch} />
      ) : (
        <MatchCard key={match.id} match={match} />
      ),
    );
}

const styles = StyleSheet.create({ claim: { minHeight: MIN_TOUCH_SIZE } });
