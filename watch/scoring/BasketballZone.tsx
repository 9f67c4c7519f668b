import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { findUserSide } from '@/components/match/matchSides';
import type { PointValue } from '@/scoring';
import { brandColors, palette } from '@/theme/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/metrics';

import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { formatShortSideName } from '../matchText';
import { sideColors } from '../theme';
import type { ZoneProps } from './RallyZone';

const POINT_VALUES: PointValue[] = [1, 2, 3];

/** The buttons sit beside the strip, where the circle is widest. */
export function BasketballZone({ model, userId, side, isTop, onUndo }: ZoneProps): ReactNode {
  const { t } = useTranslation(['liveScoring', 'common']);
  // There is room for about five characters, so the user's team is named by the user alone.
  const isOwnSide = findUserSide(model.match, userId) === side;

  return (
    <View
      style={[styles.zone, { flexDirection: isTop ? 'column-reverse' : 'column', backgroundColor: sideColors[side] }]}
    >
      <View style={styles.buttons}>
        {POINT_VALUES.map((pointValue) => (
          <Touchable
            key={pointValue}
            aria-label={t('zone.basket', { points: pointValue, name: model.sideNames[side] })}
            onPress={() => model.recordTap({ type: 'point', side, pointValue })}
            onLongPress={onUndo}
            style={styles.target}
          >
            <View style={styles.button}>
              <Text variant="subheading" color={palette.white} allowFontScaling={false}>
                +{pointValue}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
      <Pressable onLongPress={onUndo} style={[styles.total, { justifyContent: isTop ? 'flex-end' : 'flex-start' }]}>
        <View style={styles.totalRow}>
          <Text
            variant="captionStrong"
            color={palette.white}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.name}
          >
            {isOwnSide ? t('common:you') : formatShortSideName(model.match, side, userId)}
          </Text>
          <Text variant="heading" color={palette.white} allowFontScaling={false} style={styles.score}>
            {model.scoreboard.pointLabels[side]}
          </Text>
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  zone: { flex: 1 },
  buttons: { height: '60%', minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', paddingHorizontal: '10%' },
  target: { flex: 1, paddingHorizontal: 2, paddingVertical: spacing.xs },
  button: { flex: 1, justifyContent: 'center', borderRadius: radii.lg, backgroundColor: brandColors.surface },
  total: { flex: 1, alignItems: 'center' },
  // The negative margin takes up the buttons' padding, which keeps three digits inside a 192 dp circle.
  totalRow: { maxWidth: '46%', marginVertical: -3, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  score: { lineHeight: 22 },
});
