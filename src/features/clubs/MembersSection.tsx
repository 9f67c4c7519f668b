import { keepPreviousData } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Club, ClubMember } from '@/api/generated';
import { listClubMembersInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { usePagedQuery } from '@/api/pagination';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Hero } from '@/components/Hero';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { MessageCard } from '@/components/MessageCard';
import { QueryList } from '@/components/QueryList';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';
import { useCurrentUser } from '@/session/currentUser';

import { ClubIdentity } from './ClubIdentity';
import { getMemberActions } from './clubRoles';
import { MemberMenu } from './MemberMenu';

const MIN_SEARCHABLE_MEMBER_COUNT = 10;

function MemberRow({ club, member, onManage }: { club: Club; member: ClubMember; onManage: () => void }): ReactNode {
  const { t } = useTranslation('clubs');
  const { id, displayName, photoUrl } = member.user;
  const isCurrentUser = useCurrentUser().id === id;
  const canManage = !isCurrentUser && getMemberActions(club.role, member.role).length > 0;

  return (
    <ListRow
      avatar={<Avatar name={displayName} id={id} photoUrl={photoUrl} />}
      title={displayName}
      subtitle={
        <Row isWrapping style={styles.subtitle}>
          {member.role !== 'member' && <StatusPill tone="primary" label={t(`roles.${member.role}`)} />}
          <Text variant="caption" tone="muted">
            {t('members.joined', { date: formatDate(member.joinedAt) })}
          </Text>
        </Row>
      }
      isHighlighted={isCurrentUser}
      hasChevron={false}
      onPress={() => router.push(`/players/${id}`)}
      control={
        canManage && (
          <IconButton
            icon="dots-horizontal"
            tone="muted"
            label={t('members.manage', { name: displayName })}
            onPress={onManage}
          />
        )
      }
    />
  );
}

function ClubHero({ club }: { club: Club }): ReactNode {
  const { t } = useTranslation('clubs');
  return (
    <Hero>
      <ClubIdentity club={club} />
      <ButtonRow>
        <Button
          variant="accent"
          size="small"
          icon="account-plus-outline"
          label={t('invite.action')}
          onPress={() => router.push(`/clubs/${club.id}/invite`)}
        />
        <Button
          variant="secondary"
          size="small"
          icon="cog-outline"
          label={t('settings.action')}
          onPress={() => router.push(`/clubs/${club.id}/settings`)}
        />
      </ButtonRow>
    </Hero>
  );
}

export function MembersSection({ club }: { club: Club }): ReactNode {
  const { t } = useTranslation('clubs');
  const [search, setSearch] = useState('');
  const [managedMember, setManagedMember] = useState<ClubMember | null>(null);
  const query = usePagedQuery({
    ...listClubMembersInfiniteOptions({ path: { id: club.id }, query: { search: search.trim() } }),
    placeholderData: keepPreviousData,
  });

  return (
    <>
      <QueryList
        query={query}
        isCard
        header={
          <>
            {/* The hero would keep the search results under the keyboard. */}
            {search === '' && <ClubHero club={club} />}
            {(club.memberCount >= MIN_SEARCHABLE_MEMBER_COUNT || search !== '') && (
              <SearchField value={search} onChangeText={setSearch} placeholder={t('members.search')} maxLength={30} />
            )}
          </>
        }
        keyExtractor={(member) => member.user.id}
        renderItem={(member) => <MemberRow club={club} member={member} onManage={() => setManagedMember(member)} />}
        empty={
          <MessageCard
            icon="account-search"
            title={t('members.noMatchTitle')}
            message={t('members.noMatchMessage')}
            action={{ label: t('invite.title'), onPress: () => router.push(`/clubs/${club.id}/invite`) }}
          />
        }
      />
      <MemberMenu club={club} member={managedMember} onClose={() => setManagedMember(null)} />
    </>
  );
}

const styles = StyleSheet.create({ subtitle: { rowGap: 2 } });
