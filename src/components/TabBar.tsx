import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BAR_MAX_FONT_SCALE,
  brandColors,
  createStyles,
  fontFamilies,
  gradients,
  radii,
  spacing,
  useTheme,
} from '@/theme';

import { ControlLabel } from './ControlLabel';
import { CountBadge } from './CountBadge';
import { Touchable } from './Touchable';

/** It takes space in the layout, so no screen content is hidden behind it. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.backdrop}>
      <LinearGradient
        role="tablist"
        colors={scheme === 'dark' ? gradients.tabBarDark : gradients.tabBar}
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
      >
        {state.routes.map((route, index) => {
          const { title, tabBarIcon, tabBarBadge = 0 } = descriptors[route.key]?.options ?? {};
          const focused = index === state.index;
          const color = focused ? brandColors.text : brandColors.textMuted;

          function handlePress(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!focused && !event.defaultPrevented) navigation.navigate(route.name, route.params);
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={title}
              aria-valuetext={tabBarBadge ? t('tabs.badge', { total: tabBarBadge }) : undefined}
              aria-selected={focused}
              onPress={handlePress}
              style={styles.tab}
            >
              <View style={[styles.indicator, focused && styles.focusedIndicator]}>
                {tabBarIcon?.({ focused, color, size: 22 })}
                <CountBadge count={Number(tabBarBadge)} style={styles.badge} />
              </View>
              <ControlLabel
                variant="captionStrong"
                color={color}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
                style={[styles.label, !focused && styles.unfocusedLabel]}
              >
                {title}
              </ControlLabel>
            </Touchable>
          );
        })}
      </LinearGradient>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.page },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
  },
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.xs, paddingTop: 10 },
  indicator: {
    width: 54,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  focusedIndicator: { backgroundColor: brandColors.surfaceRaised },
  badge: { top: -2, right: spacing.xs },
  label: { letterSpacing: -0.1 },
  unfocusedLabel: { fontFamily: fontFamilies.medium },
}));
