import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Club, Invite } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Row } from '@/components/Row';
import { SportGlyph } from '@/components/SportGlyph';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { CONTROL_MAX_FONT_SCALE, palette, useIsLargeText } from '@/theme';

/** The logo, name, size and sports of a club, for use in a `Hero`. */
export function ClubIdentity({ club }: { club: Club | Invite }): ReactNode {
  const { t } = useTranslation(['clubs', 'common']);
  const Container = useIsLargeText() ? Stack : Row;
  const sportNames = club.sports.map((sport) => t(`common:sports.${sport}`));

  return (
    <Container gap="md">
      <Avatar name={club.name} id={club.id} photoUrl={club.logoUrl} size={60} ringColor={palette.white} />
      <Stack gap="xs" style={styles.details}>
        <Text role="heading" variant="subheading" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {club.name}
        </Text>
        <Text variant="bodySmall" tone="muted" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
          {t('summary', { kind: t(`kinds.${club.kind}`), count: club.memberCount })}
        </Text>
        <Row accessible role="img" aria-label={sportNames.join(', ')} isWrapping>
          {club.sports.map((sport) => (
            <SportGlyph key={sport} sport={sport} size={18} />
          ))}
        </Row>
      </Stack>
    </Container>
  );
}

const styles = StyleSheet.create({ details: { flexShrink: 1 } });
