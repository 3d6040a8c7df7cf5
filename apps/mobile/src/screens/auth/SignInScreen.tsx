import { Image } from "expo-image";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { Keyboard, View, type ScrollView, type TextInput } from "react-native";
import { SignInNotice } from "@/components/auth/SignInNotice";
import { Button } from "@/components/common/Button";
import { PasswordField } from "@/components/common/PasswordField";
import { Screen } from "@/components/common/Screen";
import { ScrollBody } from "@/components/common/ScrollBody";
import { Text } from "@/components/common/Text";
import { TextField } from "@/components/common/TextField";
import { useSignIn } from "@/hooks/useSignIn";
import logo from "../../../assets/splash.png";

export function SignInScreen({ magicToken }: { magicToken: string | null }): ReactElement {
  const { step, withPassword, sendLink } = useSignIn(magicToken);
  const [email, setEmail] = useState("");
  const [password, setPassword] = useState("");
  const page = useRef<ScrollView>(null);
  const passwordField = useRef<TextInput>(null);
  const faults = step.kind === "invalid" ? step.faults : {};
  const working = step.kind === "working" ? step.way : null;
  const submit = (): void => withPassword({ email, password });

  // On a small phone the answer would otherwise appear out of sight, above the button that was pressed.
  useEffect(() => {
    if (step.kind === "working") Keyboard.dismiss();
    else page.current?.scrollTo({ y: 0 });
  }, [step]);

  return (
    <Screen>
      <ScrollBody ref={page} className="w-full max-w-md justify-center gap-5 self-center px-6 py-8">
        <View className="items-center gap-1 pb-2">
          <Image source={logo} accessibilityLabel="" style={{ width: 72, height: 72 }} />
          <Text variant="hero" heading={1} maxFontSizeMultiplier={1.5} className="mt-3 text-center">
            Learning Companion
          </Text>
          <Text tone="muted" className="text-center">
            Sign in with your work email.
          </Text>
        </View>
        <SignInNotice step={step} />
        <View role="form" className="gap-5">
          <TextField
            label="Email"
            placeholder="name@company.com"
            value={email}
            onChangeText={setEmail}
            error={faults.email?.[0]}
            inputMode="email"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => passwordField.current?.focus()}
          />
          <PasswordField
            ref={passwordField}
            label="Password"
            value={password}
            onChangeText={setPassword}
            error={faults.password?.[0]}
            autoComplete="current-password"
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
          <Button label="Sign in" busy={working === "password" || working === "openLink"} onPress={submit} />
        </View>
        <View className="flex-row items-center gap-4">
          <View className="h-px flex-1 bg-border" />
          <Text variant="secondary" tone="muted" className="shrink text-center">
            or, with no password
          </Text>
          <View className="h-px flex-1 bg-border" />
        </View>
        <Button
          variant="outlined"
          icon="mail-outline"
          label="Email me a link"
          busy={working === "sendLink"}
          onPress={() => sendLink({ email })}
        />
      </ScrollBody>
    </Screen>
  );
}
