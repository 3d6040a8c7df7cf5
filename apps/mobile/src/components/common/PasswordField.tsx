import { useState, type ComponentProps, type ReactElement } from "react";
import { IconButton } from "./IconButton";
import { TextField } from "./TextField";

export function PasswordField(props: ComponentProps<typeof TextField>): ReactElement {
  const [isShown, setShown] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
      secureTextEntry={!isShown}
      action={
        <IconButton
          variant="plain"
          icon={isShown ? "eye-off-outline" : "eye-outline"}
          label={isShown ? "Hide what you typed" : "Show what you typed"}
          onPress={() => setShown(!isShown)}
        />
      }
    />
  );
}
