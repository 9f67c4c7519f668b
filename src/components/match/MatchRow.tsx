import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { formatScoreLine } from '@/format/scores';
import { getOpponent } from '@/scoring';
import { useCurrentUser } from '@/session/currentUser';
import type { MatchView } from '@/sync';
import { useIsLargeText } from '@/theme';

import { ListRow } from '../ListRow';
import { RatingChange } from '../RatingChange';
import { Row } from '../Row';
import { SportGlyph } from '../SportGlyph';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { formatMatchCaption } from './matchCaptions';
import { findRatingChange, findUserSide, getSideNames } from './matchSides';
import { getDisplayStatus, MatchStatusPill } from './MatchStatusPill';
import { openMatch } from './openMatch';

/** One `Text` per set: a single one would also wrap at a dash, in the middle of a set's score. */
function ScoreLine({ text }: { text: string }): ReactNode {
  return (
    <Row gap="xs" isWrapping>
      {text.split(' ').map((setScore, index) => (
        <Text key={index} variant="bodySmall" isTabular>
          {setScore}
        </Text>
      ))}
    </Row>
  );
}

/** A match as one row of a `ListCard`. */
export function MatchRow({ match }: { match: MatchView }): ReactNode {
  const { t } = useTranslation('matches');
  const user = useCurrentUser();
  const side = findUserSide(match, user.id);
  const names = getSideNames(match);
  const ratingChange = findRatingChange(match, user.id);
  const isWin = match.winner === side;
  const isLargeText = useIsLargeText();
  const Outcome = isLargeText ? Row : Stack;

  return (
    <ListRow
      icon={<SportGlyph sport={match.sport} />}
      title={side ? t('against', { name: names[getOpponent(side)] }) : t('between', { sideA: names.A, sideB: names.B })}
      subtitle={
        <Stack gap="xs">
          {match.sets.length > 0 && <ScoreLine text={formatScoreLine(match.sport, match.sets, side ?? 'A')} />}
          <Text variant="caption" tone="muted">
            {formatMatchCaption(match)}
          </Text>
          {getDisplayStatus(match) !== 'confirmed' && (
            <Row>
              <MatchStatusPill match={match} />
            </Row>
          )}
        </Stack>
      }
      trailing={
        side &&
        match.winner && (
          <Outcome gap={isLargeText ? 'sm' : 'none'} align="flex-end" style={isLargeText && { width: '100%' }}>
            <Text variant="label" tone={isWin ? 'primary' : 'muted'}>
              {t(isWin ? 'outcomes.won' : 'outcomes.lost')}
            </Text>
            {ratingChange && <RatingChange change={ratingChange.change} variant="captionStrong" />}
          </Outcome>
        )
      }
      onPress={() => openMatch(match, user.id)}
    />
  );
}
