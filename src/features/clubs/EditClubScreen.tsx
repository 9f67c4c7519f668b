import { useMutation } from '@tanstack/react-query';
import { formatISO } from 'date-fns/formatISO';
import { isSameDay } from 'date-fns/isSameDay';
import { parseISO } from 'date-fns/parseISO';
import { startOfYear } from 'date-fns/startOfYear';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Club, deleteClubLogo, setClubLogo } from '@/api/generated';
import { updateClubMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { DateTimeRow } from '@/components/DateTimeRow';
import { goBack } from '@/components/goBack';
import { ListCard } from '@/components/ListCard';
import { PictureEditor } from '@/components/PictureEditor';
import { FormScreen } from '@/components/FormScreen';
import { Text } from '@/components/Text';

import { ClubFields, useClubForm } from './ClubFields';

export function EditClubScreen({ club }: { club: Club }): ReactNode {
  const { t } = useTranslation(['clubs', 'common']);
  const { control, handleSubmit, formState } = useClubForm({ name: club.name, sports: club.sports });
  const savedSeasonStart = club.seasonStart ? parseISO(club.seasonStart) : startOfYear(new Date());
  const [seasonStart, setSeasonStart] = useState(savedSeasonStart);
  const path = { id: club.id };
  const update = useMutation({ ...updateClubMutation(), onSuccess: goBack });
  const submitForm = handleSubmit((details) =>
    update.mutate({
      path,
      body: { ...details, seasonStart: formatISO(seasonStart, { representation: 'date' }) },
    }),
  );

  return (
    <FormScreen
      hasUnsavedInput={formState.isDirty || !isSameDay(seasonStart, savedSeasonStart)}
      title={t('form.editTitle')}
      footer={<Button label={t('common:actions.save')} isLoading={update.isPending} onPress={submitForm} />}
    >
      <PictureEditor
        kind="logo"
        subject={{ id: club.id, name: club.name, photoUrl: club.logoUrl }}
        upload={(body) => setClubLogo({ path, body })}
        remove={() => deleteClubLogo({ path })}
      />
      <ClubFields control={control} kind={club.kind} />
      <ListCard>
        <DateTimeRow mode="date" label={t('form.seasonStart')} value={seasonStart} onChange={setSeasonStart} />
      </ListCard>
      <Text variant="caption" tone="muted">
        {t('form.seasonHint')}
      </Text>
    </FormScreen>
  );
}
