import type { ReactNode } from 'react';

import { useFollowedMatch } from '@/live/useFollowedMatch';
import { useCurrentUser } from '@/session/currentUser';
import { isInProgress, type MatchView } from '@/sync';
import { CONTROL_MAX_FONT_SCALE, useTheme } from '@/theme';

import { Card } from '../Card';
import { RatingChange } from '../RatingChange';
import { Row } from '../Row';
import { SportGlyph } from '../SportGlyph';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { formatMatchCaption } from './matchCaptions';
import { MatchScoreboard } from './MatchScoreboard';
import { findRatingChange } from './matchSides';
import { getDisplayStatus, MatchStatusPill } from './MatchStatusPill';
import { openMatch } from './openMatch';

/** Both sides with their scores. A confirmed match shows the user's rating change, if any, in place of its status. */
export function MatchCard({ match: listedMatch }: { match: MatchView }): ReactNode {
  const match = useFollowedMatch(listedMatch);
  const { colors } = useTheme();
  const user = useCurrentUser();
  const ratingChange = getDisplayStatus(match) === 'confirmed' ? findRatingChange(match, user.id) : undefined;

  return (
    <Card onPress={() => openMatch(match, user.id)} edgeColor={isInProgress(match) ? colors.primaryText : undefined}>
      <Stack gap="xs">
        <Row justify="space-between" isWrapping>
          <Row gap="xs" style={{ flexShrink: 1 }}>
            <SportGlyph sport={match.sport} size={16} color={colors.textMuted} />
            <Text variant="captionStrong" tone="muted" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE} isTabular>
              {formatMatchCaption(match)}
            </Text>
          </Row>
          {ratingChange ? <RatingChange change={ratingChange.change} /> : <MatchStatusPill match={match} />}
        </Row>
        <MatchScoreboard match={match} />
      </Stack>
    </Card>
  );
}
