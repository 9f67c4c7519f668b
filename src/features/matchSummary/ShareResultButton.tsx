import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { BrandBackground } from '@/components/BrandBackground';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { formatEndReason, joinCaption } from '@/components/match/matchCaptions';
import { MatchScoreboard } from '@/components/match/MatchScoreboard';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { SportGlyph } from '@/components/SportGlyph';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useDisclosure } from '@/components/useDisclosure';
import { formatLongDate } from '@/format/dates';
import { useServices } from '@/services/context';
import type { MatchView } from '@/sync';
import { FontScalingContext, radii, spacing } from '@/theme';

import { formatHeadline } from './headline';

function ResultCard({ match }: { match: MatchView }): ReactNode {
  const { t } = useTranslation('matchSummary');
  const { t: tCommon } = useTranslation();
  return (
    <BrandBackground style={styles.card}>
      <Row>
        <Logo size={28} />
        <Text variant="bodyStrong" isFlexible>
          {tCommon('appName')}
        </Text>
        <SportGlyph sport={match.sport} size={28} />
      </Row>
      <Stack gap="xs">
        <Text variant="overline" tone="muted">
          {joinCaption(tCommon(`sports.${match.sport}`), formatLongDate(match.startedAt), formatEndReason(match))}
        </Text>
        <Text variant="display">{formatHeadline(t, match)}</Text>
      </Stack>
      <MatchScoreboard match={match} size="large" />
    </BrandBackground>
  );
}

/** Previews the result card in a sheet, and shares that view as an image. */
export function ShareResultButton({ match }: { match: MatchView }): ReactNode {
  const { t } = useTranslation('matchSummary');
  const { sharing } = useServices();
  const sheet = useDisclosure();
  const cardRef = useRef<View>(null);
  const [status, setStatus] = useState<'idle' | 'sharing' | 'failed'>('idle');

  async function shareCard(): Promise<void> {
    setStatus('sharing');
    try {
      await sharing.shareImage(await captureRef(cardRef, { format: 'png' }));
      setStatus('idle');
      sheet.close();
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      <IconButton icon="share-variant-outline" label={t('share.title')} onPress={sheet.open} />
      <Sheet
        isOpen={sheet.isOpen}
        onClose={sheet.close}
        title={t('share.title')}
        footer={<Button label={t('share.action')} isLoading={status === 'sharing'} onPress={shareCard} />}
      >
        {/* The preview has rounded corners. The image is square, since chat apps fill transparency with black. */}
        <View style={styles.preview}>
          {/* Android flattens a view that draws nothing itself, and could then not capture it. */}
          <View ref={cardRef} collapsable={false}>
            <FontScalingContext value={false}>
              <ResultCard match={match} />
            </FontScalingContext>
          </View>
        </View>
        <FieldError message={status === 'failed' ? t('share.failed') : undefined} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: 'hidden', borderRadius: radii.xl },
  card: { gap: spacing.xl, padding: spacing.xl },
});
