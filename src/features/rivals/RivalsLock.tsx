import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MemberOnlyCard } from '@/components/MemberOnlyCard';

export function RivalsLock(): ReactNode {
  const { t } = useTranslation('rivals');
  return <MemberOnlyCard icon="fire" title={t('memberOnly.title')} message={t('memberOnly.message')} />;
}
