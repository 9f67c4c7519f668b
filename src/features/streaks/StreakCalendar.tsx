import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Streak } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ControlLabel } from '@/components/ControlLabel';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatDate, formatMonth } from '@/format/dates';
import { type ColorRoles, createStyles, radii, spacing, useTheme } from '@/theme';

import { buildCalendarMonths, type CalendarWeek, type WeekState } from './calendarMonths';

const MONTHS_PER_PAGE = 6;
const MAX_WEEKS_PER_MONTH = 5;
const LEGEND_STATES = ['active', 'frozen', 'missed'] as const;

/** Each state has its own icon, so that colour is never the only cue. */
const APPEARANCES: Record<WeekState, { icon: IconName; color: keyof ColorRoles }> = {
  active: { icon: 'fire', color: 'onPrimary' },
  frozen: { icon: 'snowflake', color: 'onPrimary' },
  missed: { icon: 'close', color: 'textMuted' },
  current: { icon: 'timer-sand', color: 'primaryText' },
  untracked: { icon: 'circle-small', color: 'textMuted' },
};

function WeekCell({ monday, state }: CalendarWeek): ReactNode {
  const { t } = useTranslation('streaks');
  const styles = useStyles();
  const color = useTheme().colors[APPEARANCES[state].color];
  const label = t('calendar.week', { date: formatDate(monday), state: t(`weekStates.${state}`) });

  return (
    <View accessible role="img" aria-label={label} style={[styles.cell, styles.tile, styles[state]]}>
      <Icon name={APPEARANCES[state].icon} size={18} color={color} />
      <ControlLabel variant="captionStrong" color={color} isTabular>
        {monday.getDate()}
      </ControlLabel>
    </View>
  );
}

function Legend(): ReactNode {
  const { t } = useTranslation('streaks');
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Row isWrapping gap="md" aria-hidden>
      {LEGEND_STATES.map((state) => (
        <Row key={state} gap="xs">
          <View style={[styles.swatch, styles.tile, styles[state]]}>
            <Icon name={APPEARANCES[state].icon} size={12} color={colors[APPEARANCES[state].color]} />
          </View>
          <Text variant="caption" tone="muted">
            {t(`weekStates.${state}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

export function StreakCalendar({ streak }: { streak: Streak }): ReactNode {
  const { t } = useTranslation('streaks');
  const styles = useStyles();
  const [monthCount, setMonthCount] = useState(MONTHS_PER_PAGE);
  const months = buildCalendarMonths(streak);

  return (
    <Card>
      <Legend />
      {months.slice(0, monthCount).map(({ month, weeks }) => (
        <Stack key={month.getTime()} gap="xs">
          <Text variant="label">{formatMonth(month)}</Text>
          <Row>
            {Array.from({ length: MAX_WEEKS_PER_MONTH }, (_, index) => (
              <View key={index} style={styles.column}>
                {weeks[index] && <WeekCell {...weeks[index]} />}
              </View>
            ))}
          </Row>
        </Stack>
      ))}
      {monthCount < months.length && (
        <Button
          variant="text"
          label={t('calendar.earlier')}
          onPress={() => setMonthCount(monthCount + MONTHS_PER_PAGE)}
        />
      )}
      <Text variant="caption" tone="muted">
        {t('calendar.hint')}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  column: { flex: 1 },
  tile: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5, borderColor: 'transparent' },
  cell: { paddingVertical: spacing.xs, borderRadius: radii.md },
  swatch: { width: spacing.xl, height: spacing.xl, borderRadius: radii.sm - 2 },
  active: { backgroundColor: colors.primary },
  frozen: { backgroundColor: colors.sideB },
  missed: { backgroundColor: colors.surfaceMuted },
  current: { backgroundColor: colors.highlight, borderColor: colors.primaryText },
  untracked: { borderColor: colors.border },
}));
