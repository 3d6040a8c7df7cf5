import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useState, type ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { ErrorBoundary } from "@/components/common/ErrorBoundary";
import { useFreshProfile } from "@/hooks/useFreshProfile";
import { useUser } from "@/hooks/useUser";
import { NotFoundScreen } from "@/screens/NotFoundScreen";
import { useColors } from "@/theme/useColors";
import { linkingFrom } from "./linking";
import { backgrounds, stackScreens } from "./screens";
import { Tabs } from "./Tabs";

const Stack = createNativeStackNavigator();

export function SignedInNavigator({ startingLink }: { startingLink: string | null }): ReactElement {
  useFreshProfile();
  const { role } = useUser();
  const { page } = useColors();
  const [linking] = useState(() => linkingFrom(startingLink));

  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
      documentTitle={{ formatter: (options) => [options?.title, "Learning Companion"].filter(Boolean).join(" · ") }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, options: { title } }) => (
          <ErrorBoundary header={title && <DetailHeader title={title} />}>{children}</ErrorBoundary>
        )}
      >
        <Stack.Screen name="Tabs" component={Tabs} />
        {stackScreens.map(({ name, component, title, instructorsOnly, options }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={instructorsOnly && role !== "instructor" ? NotFoundScreen : component}
            options={{ title, ...options }}
          />
        ))}
        <Stack.Screen name="NotFound" component={NotFoundScreen} options={{ title: "Not found" }} />
      </Stack.Navigator>
      {backgrounds.map((Background, index) => (
        <Background key={index} />
      ))}
    </NavigationContainer>
  );
}
