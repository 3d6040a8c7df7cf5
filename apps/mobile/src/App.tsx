import * as SplashScreen from "expo-splash-screen";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { Provider } from "react-redux";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ConfirmHost } from "@/components/common/ConfirmHost";
import { ErrorBoundary } from "@/components/common/ErrorBoundary";
import { ToastHost } from "@/components/common/ToastHost";
import { GestureRoot } from "@/device/gestureRoot";
import { useOpenStore } from "@/hooks/useOpenStore";
import { useThemeChoice } from "@/hooks/useThemeChoice";
import { SignedInNavigator } from "@/navigation/SignedInNavigator";
import { useWaitingLinks } from "@/navigation/useWaitingLinks";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { OpenElsewhereScreen } from "@/screens/OpenElsewhereScreen";
import { Theme } from "@/theme/Theme";
import { ThemeScope } from "@/theme/ThemeScope";

void SplashScreen.preventAutoHideAsync();

function Frame({ children }: { children: ReactNode }): ReactElement {
  const [choice] = useThemeChoice();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Theme choice={choice}>
      <ConfirmHost>{children}</ConfirmHost>
      <ToastHost />
    </Theme>
  );
}

function Session(): ReactElement | null {
  const { store, takeOver } = useOpenStore();
  const isSignedIn = Boolean(store?.getState().account.user);
  const { magicToken, destination } = useWaitingLinks(isSignedIn);
  // A fault takes this down before the first screen, and its message would stay under the splash.
  useEffect(() => () => SplashScreen.hide(), []);
  if (!store) return takeOver && <OpenElsewhereScreen onTakeOver={takeOver} />;

  return (
    <Provider store={store} key={String(isSignedIn)}>
      <Frame>
        {isSignedIn ? <SignedInNavigator startingLink={destination} /> : <SignInScreen magicToken={magicToken} />}
      </Frame>
    </Provider>
  );
}

export function App(): ReactElement {
  return (
    <GestureRoot>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeScope className="flex-1">
          <ErrorBoundary>
            <Session />
          </ErrorBoundary>
        </ThemeScope>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
