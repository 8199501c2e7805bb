import '../app.css';
import { AppFrame, palette } from '@pet-social/kit';
import { DarkTheme, Stack, ThemeProvider, useSitemap } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { RecoveredFilesNotice } from '@/components/media/recovered-files';
import { AlertsOffer } from '@/components/notifications/alerts-offer';
import { PushBanner } from '@/components/notifications/push-banner';
import { ClashSheet } from '@/components/settings/clash-choice';
import { ConnectionBanner } from '@/components/shell/connection-banner';
import { CrashScreen } from '@/components/shell/crash-screen';
import { MemberTasks } from '@/components/shell/member-tasks';
import { screenLayout } from '@/components/shell/screen-layout';
import { STACK_OPTIONS } from '@/components/shell/stack-options';
import { launch } from '@/data/launch';
import { DataProvider } from '@/data/provider';
import { useReturnToInterruptedForm } from '@/lib/forms/interrupted-form';
import { useSession } from '@/lib/session';
import { WantedScreen } from '@/lib/wanted-screen';

export { CrashScreen as ErrorBoundary };

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: palette.action, background: palette.page, card: palette.card },
};

/** Every route but the entry screens needs a member, so a new screen is guarded without being listed. */
function useMemberRoutes(): string[] {
  const files = useSitemap()?.children.map(({ contextKey }) => contextKey) ?? [];
  const names = files.map((file) => file.replace(/^\.\/|(\/_layout)?\.tsx$/g, ''));
  return names.filter((name) => !/^(\(entry\)|\(tabs\)|setup$|\+)/.test(name));
}

function Gates(): ReactElement {
  const stage = useSession(({ session }) => (!session ? 'visitor' : session.needsSetup ? 'setup' : 'member'));
  const memberRoutes = useMemberRoutes();
  useReturnToInterruptedForm(stage === 'member');
  return (
    <>
      <Stack {...STACK_OPTIONS} screenLayout={screenLayout} unstable_screenErrorBoundary={CrashScreen}>
        <Stack.Protected guard={stage === 'member'}>
          <Stack.Screen name="(tabs)" />
          {memberRoutes.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={stage === 'setup'}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'visitor'}>
          <Stack.Screen name="(entry)/sign-in" />
        </Stack.Protected>
      </Stack>
      <WantedScreen />
      {stage === 'member' && <MemberTasks />}
      {stage === 'member' && <ClashSheet />}
      {stage === 'member' && <AlertsOffer />}
      {stage === 'member' && <RecoveredFilesNotice />}
    </>
  );
}

export default function RootLayout(): ReactElement | null {
  const restored = useSession((state) => state.restored);
  const isMember = useSession(({ session }) => session?.needsSetup === false);
  useEffect(() => launch(), []);
  if (!restored) return null;
  return (
    <DataProvider>
      <ThemeProvider value={THEME}>
        <StatusBar style="light" />
        <AppFrame banner={<ConnectionBanner />} overlay={isMember && <PushBanner />}>
          <Gates />
        </AppFrame>
      </ThemeProvider>
    </DataProvider>
  );
}
