import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Challenge } from '@/api/generated';
import { rescheduleChallengeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { upcomingTimeSchema, WhenRows } from '@/components/WhenRows';

type Props = { challenge: Challenge; isOpen: boolean; onClose: () => void };

export function RescheduleSheet({ challenge, isOpen, onClose }: Props): ReactNode {
  const { t } = useTranslation(['challenges', 'common']);
  const [time, setTime] = useState(() => new Date(challenge.proposedAt));
  const mutation = useMutation({ ...rescheduleChallengeMutation(), onSuccess: onClose });
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('actions.reschedule')}
      footer={
        <Button
          label={t('common:actions.save')}
          isDisabled={!upcomingTimeSchema.safeParse(time).success}
          isLoading={mutation.isPending}
          onPress={() => mutation.mutate({ path: { id: challenge.id }, body: { proposedAt: time.toISOString() } })}
        />
      }
    >
      <WhenRows value={time} onChange={setTime} />
    </Sheet>
  );
}
