import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { onDemand } from '@/ui/on-demand';
import { QuestionHost } from '@/ui/sheet';
import { SchemeContext } from '@/ui/theme';
import { palettes, SERIF } from '@/ui/tokens';

import { AfterLaunch } from './after-launch';
import { ErrorScreen } from './error-screen';
import { sceneLayout, STACK_PRESENTATION } from './scene';
import { openServices, type Services, ServicesContext } from './services';
import { StandingProvider } from './standing';
import { createQueryClient } from './use-live';
import { useScheme } from './use-scheme';

const Background = onDemand(async () => (await import('./background')).Background);

void SplashScreen.preventAutoHideAsync();

function OpenApp({ services }: { services: Services }): ReactElement {
  const [queries] = useState(createQueryClient);
  const scheme = useScheme();
  useEffect(() => services.journal.subscribe(() => void queries.invalidateQueries()), [services, queries]);
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queries}>
        <SchemeContext value={scheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <StandingProvider>
            <Stack
              screenLayout={sceneLayout}
              screenOptions={{
                headerShown: false,
                presentation: STACK_PRESENTATION,
                contentStyle: { backgroundColor: palettes[scheme].paper },
              }}
            >
              <Stack.Screen name="(tabs)" />
              <Stack.Screen name="subscribe" options={{ presentation: STACK_PRESENTATION ?? 'modal' }} />
            </Stack>
            <AfterLaunch>
              <Background />
            </AfterLaunch>
          </StandingProvider>
          <QuestionHost />
        </SchemeContext>
      </QueryClientProvider>
    </ServicesContext>
  );
}

export function AppRoot(): ReactElement | null {
  const [opened, setOpened] = useState<{ services?: Services; error?: unknown } | null>(null);
  const [fontLoaded, fontError] = useFonts({ [SERIF]: Fraunces_600SemiBold });
  useEffect(() => {
    if (opened) return;
    openServices().then(
      (services) => setOpened({ services }),
      (error: unknown) => setOpened({ error }),
    );
  }, [opened]);

  // A browser swaps the font in when it arrives. A phone would keep the text that it first drew.
  if (!opened || !(fontLoaded || fontError || Platform.OS === 'web')) return null;
  if (!opened.services)
    return <ErrorScreen title="The journal didn’t open" error={opened.error} retry={() => setOpened(null)} />;
  return <OpenApp services={opened.services} />;
}
