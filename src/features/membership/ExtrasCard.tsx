import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/Icon';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';

const EXTRAS = [
  { key: 'ratings', icon: 'chart-line' },
  { key: 'rivalries', icon: 'sword-cross' },
  { key: 'leaderboards', icon: 'podium' },
  { key: 'freezes', icon: 'snowflake' },
] as const;

export function ExtrasCard({ isUnlocked }: { isUnlocked: boolean }): ReactNode {
  const { t } = useTranslation('membership');

  return (
    <ListCard>
      {EXTRAS.map(({ key, icon }) => (
        <ListRow
          key={key}
          icon={icon}
          title={t(`extras.${key}.title`)}
          subtitle={t(`extras.${key}.description`)}
          trailing={isUnlocked && <Icon name="check-circle" tone="primary" />}
        />
      ))}
    </ListCard>
  );
}
