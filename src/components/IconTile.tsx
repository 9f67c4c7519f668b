import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme';

import { Icon, type IconSource } from './Icon';
import { getFillColors, type FillTone } from './tones';

type IconTileProps = { icon: IconSource; tone?: FillTone; size?: number };

export function IconTile({ icon, tone = 'primary', size = 32 }: IconTileProps): ReactNode {
  const { backgroundColor, color } = getFillColors(useTheme().colors, tone);

  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.58)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
