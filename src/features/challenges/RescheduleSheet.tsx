import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Challenge } from '@/api/generated';
import { rescheduleChallengeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { upcomingTimeSchema, WhenRows } from '@/components/WhenRows';

type Props = { challenge: Challenge; onClose: () => void };

/** Mounted only while it is open, so that it starts from the challenge's current time. */
export function RescheduleSheet({ challenge, onClose }: Props): ReactNode {
  const { t } = useTranslation(['challenges', 'common']);
  const [time, setTime] = useState(() => new Date(challenge.proposedAt));
  const mutation = useMutation({ ...rescheduleChallengeMutation(), onSuccess: onClose });
  return (
    <Sheet
      isOpen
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
