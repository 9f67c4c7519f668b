import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Person } from '@/api/generated';
import { getFirstName } from '@/format/names';
import { useCurrentUser } from '@/session/currentUser';

import { Avatar } from '../Avatar';
import { Stack } from '../Stack';
import { Text } from '../Text';

const AVATAR_SIZE = 56;

/** One of two players who face each other across a `Row`. */
export function Contender({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const isUser = person.id === useCurrentUser().id;
  return (
    <Stack gap="sm" align="center" isFlexible>
      <Avatar id={person.id} name={person.displayName} photoUrl={person.photoUrl} size={AVATAR_SIZE} />
      <Text variant="label" align="center" numberOfLines={1}>
        {isUser ? t('you') : getFirstName(person.displayName)}
      </Text>
    </Stack>
  );
}
