import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BrandBackground } from '@/components/BrandBackground';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { BAR_MAX_FONT_SCALE, radii, spacing } from '@/theme';

import { type DrawModel, findEntrant, getEntrantName } from './drawModel';
import { useTournamentText } from './drawText';

/** It does not scroll, so its text grows no more than the header's. */
export function ChampionBanner({ draw }: { draw: DrawModel }): ReactNode {
  const t = useTournamentText();
  const { id, format, championSeed } = draw.tournament;
  const champion = findEntrant(draw, championSeed);
  if (!champion) return null;

  return (
    <Touchable onPress={() => router.push(`/tournaments/${id}/champion`)} style={styles.target}>
      <BrandBackground style={styles.banner}>
        <Row gap="md">
          <Icon name="trophy" tone="primary" size={28} />
          <Stack gap="none" isFlexible>
            <Text variant="overline" tone="muted" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {t(`champion.title.${format}`)}
            </Text>
            <Text variant="subheading" numberOfLines={1} maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
              {getEntrantName(champion)}
            </Text>
          </Stack>
          <Icon name="chevron-right" />
        </Row>
      </BrandBackground>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radii.lg },
});
