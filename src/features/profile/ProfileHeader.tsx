import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Person, SportProfile } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { joinCaption } from '@/components/match/matchCaptions';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useIsLargeText } from '@/theme';

type Props = {
  player: Person;
  /** Undefined while the profile is loading. */
  sports: SportProfile[] | undefined;
  pill?: ReactNode;
};

export function ProfileHeader({ player, sports, pill }: Props): ReactNode {
  const { t } = useTranslation('profile');
  const isLargeText = useIsLargeText();
  const matchCount = sports?.reduce((total, { wins, losses }) => total + wins + losses, 0);
  const summary = joinCaption(t('matchCount', { count: matchCount }), t('sportCount', { count: sports?.length }));

  return (
    <Row gap="md" isWrapping={isLargeText}>
      <Avatar name={player.displayName} id={player.id} photoUrl={player.photoUrl} size={56} />
      {isLargeText && pill}
      <Row isFlexible isWrapping gap="xs" justify="space-between" style={isLargeText && { minWidth: '100%' }}>
        <Stack gap="none" style={{ flexShrink: 1 }}>
          <Text role="heading" variant="heading">
            {player.displayName}
          </Text>
          {sports && (
            <Text variant="bodySmall" tone="muted">
              {matchCount ? summary : t('newPlayer')}
            </Text>
          )}
        </Stack>
        {!isLargeText && pill}
      </Row>
    </Row>
  );
}
