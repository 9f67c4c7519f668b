import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { AchievementRule } from '@/api/generated';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { useDisclosure } from '@/components/useDisclosure';

import { AchievementBadge } from './AchievementBadge';

const PREVIEW_COUNT = 3;

type Props = { achievements: AchievementRule[]; isOwn: boolean };

/** A profile's latest achievements. The user's own link to the full list, and another player's expand in place. */
export function AchievementsSection({ achievements, isOwn }: Props): ReactNode {
  const { t } = useTranslation(['achievements', 'common']);
  const expansion = useDisclosure();
  if (!isOwn && achievements.length === 0) return null;

  const visible = expansion.isOpen ? achievements : achievements.slice(0, PREVIEW_COUNT);
  const seeAll = { label: t('common:actions.seeAll'), onPress: () => router.push('/achievements') };
  return (
    <>
      <SectionHeader icon="trophy-outline" title={t('title')} action={isOwn ? seeAll : undefined} />
      <ListCard>
        {visible.map(({ code, title, description }) => (
          <ListRow key={code} avatar={<AchievementBadge code={code} />} title={title} subtitle={description} />
        ))}
        {achievements.length === 0 && (
          <ListRow
            avatar={<AchievementBadge code="firstMatch" isLocked />}
            title={t('none')}
            onPress={seeAll.onPress}
          />
        )}
        {!isOwn && visible.length < achievements.length && (
          <Button variant="text" label={t('common:actions.showMore')} onPress={expansion.open} />
        )}
      </ListCard>
    </>
  );
}
