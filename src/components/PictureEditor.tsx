import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, type AvatarSubject } from './Avatar';
import { Button } from './Button';
import { Row } from './Row';
import { Stack } from './Stack';
import { type PictureRequests, usePictureEditor } from './usePictureEditor';

const AVATAR_SIZE = 96;

type Props = PictureRequests & { subject: AvatarSubject; kind: 'photo' | 'logo' };

/** A large avatar with buttons that change and remove its picture. Each change is saved at once. */
export function PictureEditor({ subject, kind, ...requests }: Props): ReactNode {
  const { t } = useTranslation(['profileFields', 'common']);
  const { choosePicture, removePicture, isPending } = usePictureEditor(requests);
  return (
    <Stack align="center" gap="sm">
      <Avatar {...subject} size={AVATAR_SIZE} />
      <Row justify="center" isWrapping>
        <Button
          variant="secondary"
          size="small"
          icon="image-outline"
          label={t(subject.photoUrl ? `${kind}.change` : `${kind}.add`)}
          isLoading={isPending}
          onPress={choosePicture}
        />
        {Boolean(subject.photoUrl) && (
          <Button
            variant="dangerText"
            size="small"
            label={t('common:actions.remove')}
            isDisabled={isPending}
            onPress={removePicture}
          />
        )}
      </Row>
    </Stack>
  );
}
