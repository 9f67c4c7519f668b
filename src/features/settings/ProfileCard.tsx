import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { removePhoto, setPhoto } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { PictureEditor } from '@/components/PictureEditor';
import { ProfileFields, useProfileForm } from '@/components/ProfileFields';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { useDisclosure } from '@/components/useDisclosure';
import { useCurrentUser } from '@/session/currentUser';
import { useUpdateMeOptions } from '@/session/useUpdateMeOptions';

const AVATAR_SIZE = 56;

/** Shows the user's photo and name, and edits them with the home sports in a sheet. */
export function ProfileCard(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { id, displayName, photoUrl, homeSports } = useCurrentUser();
  const person = { id, name: displayName, photoUrl };
  const sheet = useDisclosure();
  const { control, handleSubmit, reset, formState } = useProfileForm({ displayName, homeSports });
  const update = useMutation(useUpdateMeOptions());

  function startEditing(): void {
    reset({ displayName, homeSports });
    sheet.open();
  }

  function finishEditing(): void {
    sheet.close();
    showToast(t('profile.saved'));
  }

  const submitForm = handleSubmit((body) => update.mutate({ body }, { onSuccess: finishEditing }));

  return (
    <>
      <ListCard>
        <ListRow
          avatar={<Avatar {...person} size={AVATAR_SIZE} />}
          title={displayName}
          subtitle={t('profile.hint')}
          onPress={startEditing}
        />
      </ListCard>
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        hasUnsavedInput={formState.isDirty}
        title={t('profile.edit')}
        footer={<Button label={t('common:actions.save')} isLoading={update.isPending} onPress={submitForm} />}
      >
        <PictureEditor kind="photo" subject={person} upload={(body) => setPhoto({ body })} remove={removePhoto} />
        <ProfileFields control={control} />
      </Sheet>
    </>
  );
}
