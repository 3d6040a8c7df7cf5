import { usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { Keyboard, type TextInput, type TextInputProps } from "react-native";
import { z } from "zod";
import { asRequestError } from "./requestErrors";
import { toast } from "./toast";
import { useAppNavigation } from "./useAppNavigation";
import { useConfirm } from "./useConfirm";
import { useTypedText } from "./useTypedText";

export interface DraftField {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
  ref(input: TextInput | null): void;
}

export interface Draft<Fields> {
  /** The props of a TextField. */
  field(name: keyof Fields): DraftField;
  /** The props that make a field's return key move on to another. */
  returnTo(name: keyof Fields): Pick<TextInputProps, "enterKeyHint" | "submitBehavior" | "onSubmitEditing">;
  /** Why the server did not take it. */
  failure: string | null;
  isSending: boolean;
  send(): void;
}

interface DraftOptions<Fields> {
  schema: z.ZodType<Fields>;
  initial: NoInfer<Fields>;
  /** The name under which the device keeps the text through a restart or a new sign-in. Null keeps none. */
  keptAs: string | null;
}

const discarding = {
  title: "Discard what you wrote?",
  confirmLabel: "Discard",
  cancelLabel: "Keep writing",
  destructive: true,
};

/**
 * The text of a screen that is one form. It is checked by the server's own schema, kept through any
 * refusal, and never left behind without a question. `deliver` resolves to the way out of the screen.
 */
export function useDraft<Fields extends Record<string, string>>(
  { schema, initial, keptAs }: DraftOptions<Fields>,
  deliver: (text: Fields) => Promise<() => void>,
): Draft<Fields> {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { values, isChanged, type, forget } = useTypedText(keptAs, initial);
  const [wasTried, setTried] = useState(false);
  const [isSending, setSending] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const [inputs] = useState(() => new Map<PropertyKey | undefined, TextInput | null>());
  const isDelivered = useRef(false);

  const checked = schema.safeParse(values);
  const faults = wasTried && checked.error ? z.flattenError(checked.error).fieldErrors : undefined;

  usePreventRemove(isChanged, async ({ data }) => {
    // What is on its way cannot be discarded, and a form opened anew would send it a second time.
    if (isSending && !isDelivered.current) return toast.info("Still sending. This closes once it is done.");
    if (!isDelivered.current && !(await confirm(discarding))) return;
    forget();
    navigation.dispatch(data.action);
  });

  function send(): void {
    if (isSending) return;
    setTried(true);
    // The keyboard may be hiding the field at fault.
    if (!checked.success) return inputs.get(checked.error.issues[0]?.path[0])?.focus();

    Keyboard.dismiss();
    setSending(true);
    setFailure(null);
    deliver(checked.data).then(
      (leave) => {
        isDelivered.current = navigation.isFocused();
        forget();
        // Going back closes whichever screen is on top, which after a slow reply may be another.
        if (isDelivered.current) leave();
        else setSending(false);
      },
      (error) => {
        setFailure(asRequestError(error).message);
        setSending(false);
      },
    );
  }

  return {
    field: (name) => ({
      value: values[name] ?? "",
      error: faults?.[name]?.[0],
      onChangeText: (text) => type(name, text),
      ref: (input) => void inputs.set(name, input),
    }),
    returnTo: (name) => ({
      enterKeyHint: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => inputs.get(name)?.focus(),
    }),
    failure,
    isSending,
    send,
  };
}
