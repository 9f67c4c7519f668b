import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useClubs, useCurrentClub } from '@/session/currentClub';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Chip } from './Chip';
import { OptionSheet } from './OptionSheet';
import { useDisclosure } from './useDisclosure';

/** The pill in the header that chooses the current club. */
export function ClubSwitcher(): ReactNode {
  const { t } = useTranslation('clubSwitcher');
  const { data: clubs } = useClubs();
  const { club, selectClub } = useCurrentClub();
  const sheet = useDisclosure();

  function openRoute(path: '/clubs/new' | '/clubs/join'): void {
    sheet.close();
    router.push(path);
  }

  if (!clubs) return null;
  if (!club) return <Chip variant="tint" icon="plus" label={t('joinFirst')} onPress={() => openRoute('/clubs/join')} />;
  return (
    <>
      <Chip variant="tint" isDropdown label={club.name} onPress={sheet.open} />
      <OptionSheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('title')}
        options={clubs.map(({ id, name, kind, memberCount }) => ({
          value: id,
          label: name,
          description: t(kind, { count: memberCount }),
          icon: kind === 'club' ? 'shield-home' : 'account-group',
        }))}
        value={club.id}
        onChange={selectClub}
        footer={
          <ButtonRow>
            <Button variant="secondary" label={t('create')} onPress={() => openRoute('/clubs/new')} />
            <Button label={t('join')} onPress={() => openRoute('/clubs/join')} />
          </ButtonRow>
        }
      />
    </>
  );
}
