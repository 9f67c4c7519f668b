import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatServe } from '@/liveMatch/scoreText';
import type { LiveMatchModel } from '@/liveMatch/useLiveMatch';
import type { Side } from '@/scoring';
import { palette } from '@/theme/colors';
import { radii, spacing } from '@/theme/metrics';

import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { formatShortSideName } from '../matchText';
import { colors, sideColors } from '../theme';

const DIGIT_SIZE_RATIO = 0.68;
/** The height of a zone on a 192 dp screen. */
const MIN_ZONE_HEIGHT = 76;

export type ZoneProps = { model: LiveMatchModel; userId: string; side: Side; isTop: boolean; onUndo(): void };

export function RallyZone({ model, userId, side, isTop, onUndo }: ZoneProps): ReactNode {
  const { t } = useTranslation('liveScoring');
  const [height, setHeight] = useState(MIN_ZONE_HEIGHT);
  const digitSize = Math.round(height * DIGIT_SIZE_RATIO);
  const score = model.scoreboard.pointLabels[side];
  const serve = formatServe(model, side);

  return (
    <Touchable
      aria-label={[t('zone.point', { name: model.sideNames[side] }), score, serve].filter(Boolean).join(', ')}
      onPress={() => model.recordTap({ type: 'point', side, pointValue: 1 })}
      onLongPress={onUndo}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[styles.zone, { flexDirection: isTop ? 'column-reverse' : 'column', backgroundColor: sideColors[side] }]}
    >
      <Text
        variant="displayLarge"
        color={palette.white}
        allowFontScaling={false}
        style={{ fontSize: digitSize, lineHeight: digitSize }}
      >
        {score}
      </Text>
      <View style={styles.name}>
        {serve && <View style={styles.serveMarker} />}
        <Text
          variant="captionStrong"
          color={palette.white}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.nameText}
        >
          {formatShortSideName(model.match, side, userId)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  zone: { flex: 1, alignItems: 'center', overflow: 'hidden' },
  // The circle is about half as wide as the screen at the height of the name.
  name: { maxWidth: '48%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  nameText: { flexShrink: 1, lineHeight: 14 },
  serveMarker: { width: 10, height: 10, borderRadius: radii.pill, backgroundColor: colors.accent },
});
