import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandBackground } from '@/components/BrandBackground';
import { Logo } from '@/components/Logo';
import { Row } from '@/components/Row';
import { SportGlyph } from '@/components/SportGlyph';
import { Text } from '@/components/Text';
import { SPORTS } from '@/scoring';
import { CONTROL_MAX_FONT_SCALE, createStyles, radii, spacing, useTheme } from '@/theme';

import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation(['signIn', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar style="light" />
      <ScrollView
        ref={scrollViewRef}
        // The keyboard shrinks the view, which would leave the form below the brand out of sight.
        onLayout={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <BrandBackground style={[styles.brand, { paddingTop: insets.top + spacing.xl }]}>
          <Logo size={68} />
          <Text variant="displayLarge" role="heading" allowFontScaling={false}>
            {t('common:appName')}
          </Text>
          <Text variant="subheading" tone="muted" maxFontSizeMultiplier={CONTROL_MAX_FONT_SCALE}>
            {t('tagline')}
          </Text>
          <Row isWrapping>
            {SPORTS.map((sport) => (
              <SportGlyph key={sport} sport={sport} size={22} color={colors.accent} />
            ))}
          </Row>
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
    gap: spacing.md,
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
