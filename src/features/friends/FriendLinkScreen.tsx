import { useMutation, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorCode } from '@/api/errors';
import { addFriendMutation, getFriendCodeOwnerOptions } from '@/api/generated/@tanstack/react-query.gen';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { CardSkeleton } from '@/components/CardSkeleton';
import { Hero } from '@/components/Hero';
import { MessageCard } from '@/components/MessageCard';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { BAR_MAX_FONT_SCALE, palette } from '@/theme';

import { openFriendsAfterAdding } from './friendNavigation';

/** Where a friend link leads. Opening a link never adds the friend by itself. */
export function FriendLinkScreen({ code }: { code: string }): ReactNode {
  const { t } = useTranslation('friends');
  const query = useQuery(getFriendCodeOwnerOptions({ path: { code } }));
  const add = useMutation({ ...addFriendMutation(), onSuccess: openFriendsAfterAdding });
  const isOwnCode = hasErrorCode(query.error, 'own_friend_code');

  return (
    <Screen title={t('add.title')}>
      {isOwnCode || hasErrorCode(query.error, 'friend_code_not_found') ? (
        <MessageCard
          icon="link-variant-off"
          tone="warning"
          title={t(isOwnCode ? 'add.ownTitle' : 'add.invalidTitle')}
          message={getErrorMessage(query.error)}
          action={{ label: t('add.title'), onPress: () => router.replace('/friends/add') }}
        />
      ) : (
        <QueryView query={query} skeleton={<CardSkeleton />}>
          {({ id, displayName, photoUrl }) => (
            <>
              <Hero overline={t('add.overline')}>
                <Row gap="md">
                  <Avatar name={displayName} id={id} photoUrl={photoUrl} size={60} ringColor={palette.white} />
                  <Text role="heading" variant="heading" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} isFlexible>
                    {displayName}
                  </Text>
                </Row>
              </Hero>
              <Text tone="muted">{t('add.privacy')}</Text>
              <Button
                label={t('add.action')}
                isLoading={add.isPending}
                onPress={() => add.mutate({ body: { friendCode: code } })}
              />
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
