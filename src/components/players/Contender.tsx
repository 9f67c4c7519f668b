import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Person } from '@/api/generated';
import { getFirstName } from '@/format/names';
import { useCurrentUser } from '@/session/currentUser';
import { palette, spacing } from '@/theme';

import { Avatar } from '../Avatar';
import { ControlLabel } from '../ControlLabel';
import { Touchable } from '../Touchable';

const AVATAR_SIZE = 56;

/** One of two players who face each other across a `Row` in a `Hero`. A tap opens their profile. */
export function Contender({ person }: { person: Person }): ReactNode {
  const { t } = useTranslation();
  const isUser = person.id === useCurrentUser().id;
  return (
    <Touchable onPress={() => router.push(`/players/${person.id}`)} style={styles.contender}>
      <Avatar
        id={person.id}
        name={person.displayName}
        photoUrl={person.photoUrl}
        size={AVATAR_SIZE}
        ringColor={palette.white}
      />
      <ControlLabel align="center">{isUser ? t('you') : getFirstName(person.displayName)}</ControlLabel>
    </Touchable>
  );
}

const styles = StyleSheet.create({ contender: { flex: 1, alignItems: 'center', gap: spacing.sm } });
