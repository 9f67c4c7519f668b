import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandBackground } from '@/components/BrandBackground';
import { Logo } from '@/components/Logo';
import { Row } from '@/components/Row';
import { SportGlyph } from '@/components/SportGlyph';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { SPORTS } from '@/scoring';
import { createStyles, radii, spacing, useIsLargeText, useTheme } from '@/theme';

import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

/** With `isCompact`, only the logo and the name remain, which leaves the height to the form. */
function Brand({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const { colors } = useTheme();
  const Layout = isCompact ? Row : Stack;

  return (
    <Layout gap="md">
      <Logo size={isCompact ? 48 : 68} />
      <Text variant={isCompact ? 'display' : 'displayLarge'} role="heading" allowFontScaling={false}>
        {t('common:appName')}
      </Text>
      {!isCompact && (
        <>
          <Text variant="subheading" tone="muted">
            {t('tagline')}
          </Text>
          <Row isWrapping>
            {SPORTS.map((sport) => (
              <SportGlyph key={sport} sport={sport} size={22} color={colors.accent} />
            ))}
          </Row>
        </>
      )}
    </Layout>
  );
}

export function SignInScreen(): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });
  // The keyboard, an error or the next step would otherwise leave the form's button out of sight.
  const revealForm = (): void => scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView
        ref={scrollViewRef}
        onLayout={revealForm}
        onContentSizeChange={revealForm}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <BrandBackground style={[styles.brand, { paddingTop: insets.top + spacing.xl }]}>
          <Brand isCompact={isLargeText || isCodeSent} />
        </BrandBackground>
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }]}>
          {isCodeSent ? (
            <CodeForm email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
          ) : (
            <EmailForm initialEmail={email} onCodeSent={(address) => setStep({ email: address, isCodeSent: true })} />
          )}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  brand: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl,
    paddingBottom: spacing.xl + radii.xxl,
  },
  panel: {
    marginTop: -radii.xxl,
    gap: spacing.md,
    padding: spacing.xl,
    borderTopLeftRadius: radii.xxl,
    borderTopRightRadius: radii.xxl,
    backgroundColor: colors.surface,
  },
}));
