import { useMutation } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';

import type { Tournament } from '@/api/generated';
import { enableTournamentLinkMutation, revokeTournamentLinkMutation } from '@/api/generated/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useDisclosure } from '@/components/useDisclosure';
import { useServices } from '@/services/context';

import { useTournamentText } from './drawText';
import { usePublicUrl } from './usePublicUrl';

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & { tournament: Tournament };

export function PublicLinkSheet({ tournament, ...sheetProps }: Props): ReactNode {
  const t = useTournamentText();
  const { sharing } = useServices();
  const url = usePublicUrl(tournament);
  const revokeDialog = useDisclosure();
  const enabling = useMutation(enableTournamentLinkMutation());
  const revocation = useMutation({ ...revokeTournamentLinkMutation(), onSuccess: revokeDialog.close });
  const path = { id: tournament.id };

  async function copyLink(link: string): Promise<void> {
    await setStringAsync(link);
    showToast(t('publicLink.copied'));
  }

  const footer = url ? (
    <Button icon="share-variant" label={t('publicLink.share')} onPress={() => void sharing.shareText(url)} />
  ) : (
    tournament.canManage && (
      <Button label={t('publicLink.enable')} isLoading={enabling.isPending} onPress={() => enabling.mutate({ path })} />
    )
  );

  return (
    <>
      <Sheet {...sheetProps} title={t('publicLink.title')} footer={footer}>
        <Text variant="bodySmall" tone="muted">
          {t('publicLink.intro')}
        </Text>
        <ListCard>
          <ListRow icon="eye-outline" title={t('publicLink.shownTitle')} subtitle={t('publicLink.shown')} />
          <ListRow icon="eye-off-outline" title={t('publicLink.hiddenTitle')} subtitle={t('publicLink.hidden')} />
        </ListCard>
        {url && (
          <ListCard>
            <ListRow
              icon="content-copy"
              title={t('publicLink.copy')}
              subtitle={url}
              hasChevron={false}
              onPress={() => void copyLink(url)}
            />
            {tournament.canManage && (
              <ListRow
                icon="link-variant-off"
                title={t('publicLink.revoke')}
                onPress={revokeDialog.open}
                isDestructive
              />
            )}
          </ListCard>
        )}
      </Sheet>
      <ConfirmDialog
        isOpen={revokeDialog.isOpen}
        onClose={revokeDialog.close}
        title={t('publicLink.revokeTitle')}
        message={t('publicLink.revokeMessage')}
        confirmLabel={t('publicLink.revokeConfirm')}
        onConfirm={() => revocation.mutate({ path })}
        isLoading={revocation.isPending}
        isDestructive
      />
    </>
  );
}
