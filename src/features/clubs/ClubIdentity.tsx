import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club, Invite } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Row } from '@/components/Row';
import { SportGlyph } from '@/components/SportGlyph';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { palette } from '@/theme';

/** The logo, name, size and sports of a club, for use in a `Hero`. */
export function ClubIdentity({ club }: { club: Club | Invite }): ReactNode {
  const { t } = useTranslation(['clubs', 'common']);
  const sportNames = club.sports.map((sport) => t(`common:sports.${sport}`));

  return (
    <Row gap="md">
      <Avatar name={club.name} id={club.id} photoUrl={club.logoUrl} size={60} ringColor={palette.white} />
      <Stack gap="xs" isFlexible>
        <Text role="heading" variant="subheading">
          {club.name}
        </Text>
        <Text variant="bodySmall" tone="muted">
          {t('summary', { kind: t(`kinds.${club.kind}`), count: club.memberCount })}
        </Text>
        <Row accessible role="img" aria-label={sportNames.join(', ')} isWrapping>
          {club.sports.map((sport) => (
            <SportGlyph key={sport} sport={sport} size={18} />
          ))}
        </Row>
      </Stack>
    </Row>
  );
}
