import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubKind } from '@/api/generated';
import { createClubMutation } from '@/api/generated/@tanstack/react-query.gen';
import { useCreationId } from '@/api/useCreationId';
import { Button } from '@/components/Button';
import { FormScreen } from '@/components/FormScreen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Text } from '@/components/Text';
import { useCurrentClub } from '@/session/currentClub';
import { useCurrentUser } from '@/session/currentUser';

import { ClubFields, useClubForm } from './ClubFields';

const KINDS = ['club', 'group'] as const;

export function NewClubScreen(): ReactNode {
  const { t } = useTranslation('clubs');
  const { selectClub } = useCurrentClub();
  const [kind, setKind] = useState<ClubKind>('club');
  const { control, handleSubmit, formState } = useClubForm({ name: '', sports: useCurrentUser().homeSports });
  const clubId = useCreationId();
  const create = useMutation({
    ...createClubMutation(),
    onSuccess: (club) => {
      selectClub(club.id);
      router.replace(`/clubs/${club.id}/invite`);
    },
  });

  return (
    <FormScreen
      hasUnsavedInput={formState.isDirty}
      title={t('form.newTitle')}
      footer={
        <Button
          label={t(`form.create.${kind}`)}
          isLoading={create.isPending}
          onPress={handleSubmit((details) => create.mutate({ body: { id: clubId, kind, ...details } }))}
        />
      }
    >
      <SegmentedControl
        label={t('form.kind')}
        options={KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <Text variant="bodySmall" tone="muted">
        {t(`form.kindHints.${kind}`)}
      </Text>
      <ClubFields control={control} kind={kind} />
    </FormScreen>
  );
}
