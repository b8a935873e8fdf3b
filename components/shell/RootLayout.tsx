import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { colors } from '@/constants/theme';
import { queryClient } from '@/hooks/useRecords';
import { useStartup } from '@/hooks/useStartup';
import { ErrorScreen } from './ErrorScreen';
import { Frame } from './Frame';

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.page } };

void preventAutoHideAsync();

export function RootLayout() {
  const { status, failure, retry } = useStartup();
  useEffect(() => {
    if (status !== 'loading') hide();
  }, [status]);

  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={theme}>
        <StatusBar style="light" />
        <Frame>
          {status === 'ready' && <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />}
          {status !== 'ready' && failure !== undefined && (
            <ErrorScreen error={failure} busy={status === 'loading'} retry={retry} />
          )}
        </Frame>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
