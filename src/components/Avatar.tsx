import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { getInitials } from '@/format/names';
import { avatarColors, fontFamilies, palette, radii } from '@/theme';

/** A user, guest or club. Without an `id`, the colour is derived from `name`. */
export type AvatarSubject = { name: string; id?: string | null; photoUrl?: string | null };

type AvatarProps = AvatarSubject & { size?: number; ringColor?: string };

function getAvatarColor(seed: string): string | undefined {
  const checksum = Array.from(seed).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[checksum % avatarColors.length];
}

export function Avatar({ name, id, photoUrl, size = 36, ringColor }: AvatarProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, backgroundColor: getAvatarColor(id ?? name) },
        ringColor !== undefined && { borderWidth: 2, borderColor: ringColor },
      ]}
    >
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.38 }]}>
        {getInitials(name)}
      </Text>
      {/* Drawn over the initials, which stay visible while it loads or if it fails. */}
      {photoUrl ? <Image source={photoUrl} recyclingKey={photoUrl} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  initials: { fontFamily: fontFamilies.bold, color: palette.white },
});
