import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-qr-code';

import { formatInviteCode } from '@/format/inviteCodes';
import { useServices } from '@/services/context';
import { palette, radii, spacing } from '@/theme';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ConfirmDialog } from '../ConfirmDialog';
import { Hero } from '../Hero';
import { Text } from '../Text';
import { showToast } from '../Toast';
import { useDisclosure } from '../useDisclosure';

const QR_SIZE = 160;

type Props = {
  title: string;
  hint: string;
  code: string;
  /** The app route that takes the code. The server has a web page at the same path that opens the app. */
  path: '/join' | '/friends/add';
  formatMessage: (invite: { link: string; code: string }) => string;
  /** Omitted for a user who may not replace the code. */
  onReplace?: () => void;
  isReplacing?: boolean;
};

/** A club's or a player's code, to read out, scan, copy or share as a link. */
export function InviteCodeCard({ title, hint, code, path, formatMessage, onReplace, isReplacing }: Props): ReactNode {
  const { t } = useTranslation('inviteCodes');
  const { apiUrl, sharing } = useServices();
  const replaceDialog = useDisclosure();
  const link = `${apiUrl}${path}/${code}`;
  const formattedCode = formatInviteCode(code);

  async function copyCode(): Promise<void> {
    await setStringAsync(formattedCode);
    showToast(t('copied'));
  }

  return (
    <>
      <Hero style={styles.hero}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <View accessible role="img" aria-label={t('qrLabel')} style={styles.qrCode}>
          <QRCode value={link} size={QR_SIZE} level="M" fgColor={palette.greenDeepest} />
        </View>
        <Text testID="inviteCode" variant="display" tone="primary" align="center" selectable>
          {formattedCode}
        </Text>
        <Text variant="bodySmall" tone="muted" align="center">
          {hint}
        </Text>
      </Hero>
      <ButtonRow>
        <Button variant="secondary" icon="content-copy" label={t('copy')} onPress={() => void copyCode()} />
        <Button
          icon="share-variant"
          label={t('share')}
          onPress={() => void sharing.shareText(formatMessage({ link, code: formattedCode }))}
        />
      </ButtonRow>
      {onReplace && <Button variant="text" label={t('replace')} isLoading={isReplacing} onPress={replaceDialog.open} />}
      <ConfirmDialog
        isOpen={replaceDialog.isOpen}
        onClose={replaceDialog.close}
        title={t('replaceTitle')}
        message={t('replaceMessage')}
        confirmLabel={t('replaceConfirm')}
        isDestructive
        onConfirm={() => {
          replaceDialog.close();
          onReplace?.();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center' },
  // A scanner needs a light margin around the code, in the dark scheme too.
  qrCode: { padding: spacing.lg, borderRadius: radii.lg, backgroundColor: palette.white },
});
