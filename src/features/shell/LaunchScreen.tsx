import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BrandBackground } from '@/components/BrandBackground';
import { Button } from '@/components/Button';
import { Logo } from '@/components/Logo';
import { Text } from '@/components/Text';
import { spacing } from '@/theme';

type Props = { error?: { message: string; retry(): unknown } };

/** Continues the splash screen while the account loads, and offers a retry if it cannot. */
export function LaunchScreen({ error }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <BrandBackground style={styles.background}>
      <StatusBar style="light" />
      <Logo size={88} />
      {error && (
        <>
          <Text align="center">{error.message}</Text>
          <Button variant="accent" label={t('actions.retry')} onPress={() => error.retry()} style={styles.retry} />
        </>
      )}
    </BrandBackground>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xl, padding: spacing.xxl },
  retry: { alignSelf: 'stretch' },
});
