import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Ladder } from '@/api/generated';
import { updateLadderMutation } from '@/api/generated/@tanstack/react-query.gen';
import { goBack } from '@/components/goBack';

import { LadderForm } from './LadderForm';

export function EditLadderScreen({ ladder }: { ladder: Ladder }): ReactNode {
  const { t } = useTranslation(['ladders', 'common']);
  const mutation = useMutation({ ...updateLadderMutation(), onSuccess: goBack });
  return (
    <LadderForm
      title={t('menu.edit')}
      submitLabel={t('common:actions.save')}
      defaultValues={ladder}
      isSaving={mutation.isPending}
      onSubmit={({ sport: _sport, ...body }) => mutation.mutate({ path: { id: ladder.id }, body })}
    />
  );
}
