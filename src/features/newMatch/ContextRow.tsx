import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { useDisclosure } from '@/components/useDisclosure';
import { useClubs } from '@/session/currentClub';
import type { MatchContext } from '@/sync';

type Props = { value: MatchContext | null; onChange: (context: MatchContext | null) => void };

/** Chooses the club or group among whose results the match appears. */
export function ContextRow({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation('newMatch', { keyPrefix: 'context' });
  const { data: clubs = [] } = useClubs();
  const sheet = useDisclosure();

  function selectClub(clubId: string | null): void {
    const club = clubs.find(({ id }) => id === clubId);
    onChange(club ? { type: club.kind, id: club.id } : null);
  }

  return (
    <>
      <ListRow
        icon="account-group"
        title={t('title')}
        value={clubs.find(({ id }) => id === value?.id)?.name ?? t('none')}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('title')}
        options={[
          ...clubs.map(({ id, name }) => ({ value: id, label: name, description: t('clubDescription') })),
          { value: null, label: t('none'), description: t('noneDescription') },
        ]}
        value={value?.id ?? null}
        onChange={selectClub}
      />
    </>
  );
}
