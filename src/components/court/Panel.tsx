import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { ScoreModel } from '@/liveMatch/useScoreModel';
import { brandColors, CONTROL_MAX_FONT_SCALE, palette, radii, spacing, useIsLargeText } from '@/theme';

import { BrandBackground } from '../BrandBackground';
import { Icon, type IconName } from '../Icon';
import { MatchScoreboard } from '../match/MatchScoreboard';
import { Stack } from '../Stack';
import { Text } from '../Text';

type PanelProps = { icon: IconName; title: string; message: string; children: ReactNode };

/** Replaces the tap zones while no rally can be scored. */
export function Panel({ icon, title, message, children }: PanelProps): ReactNode {
  const hasIcon = !useIsLargeText();

  return (
    <BrandBackground style={styles.panel}>
      <ScrollView contentContainerStyle={styles.content}>
        <Stack gap="sm" align="center">
          {hasIcon && (
            <View style={styles.icon}>
              <Icon name={icon} size={36} color={brandColors.onAccent} />
            </View>
          )}
          <Text role="heading" variant="display" align="center">
            {title}
          </Text>
          <Text tone="muted" align="center" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {message}
          </Text>
        </Stack>
        {children}
      </ScrollView>
    </BrandBackground>
  );
}

export function PanelScore({ model: { state, players } }: { model: ScoreModel }): ReactNode {
  const { config, sets, winner } = state;
  return (
    <View style={styles.score}>
      <MatchScoreboard match={{ sport: config.sport, sideA: players.A, sideB: players.B, sets, winner }} size="large" />
    </View>
  );
}

const ICON_TILE_SIZE = 64;

const styles = StyleSheet.create({
  panel: { flex: 1, borderRadius: radii.xxl },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.lg },
  icon: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.xl,
    backgroundColor: palette.lime,
  },
  score: { padding: spacing.md, borderRadius: radii.lg, backgroundColor: brandColors.surface },
});
