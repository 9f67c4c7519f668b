import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { createStyles, spacing, ThemeProvider } from '@/theme';

import { MessageCard } from './MessageCard';

/** Export it from a route as `ErrorBoundary`. It has its own theme, as the root's boundary is outside every provider. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <ThemeProvider>
      <CrashMessage retry={retry} />
    </ThemeProvider>
  );
}

function CrashMessage({ retry }: Pick<ErrorBoundaryProps, 'retry'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <MessageCard
        icon="alert-circle-outline"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('actions.retry'), onPress: () => void retry() }}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
}));
