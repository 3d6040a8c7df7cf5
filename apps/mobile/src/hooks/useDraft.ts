import { usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { z } from "zod";
import { asRequestError } from "./requestErrors";
import { useAppNavigation } from "./useAppNavigation";
import { useConfirm } from "./useConfirm";

export interface Draft<Fields> {
  /** The props of a TextField. */
  field(name: keyof Fields): { value: string; error: string | undefined; onChangeText(text: string): void };
  /** Why the server did not take it. */
  failure: string | null;
  isSending: boolean;
  send(): void;
}

/**
 * The text of a screen that is one form. It is checked by the server's own schema, kept through any
 * refusal, and never left behind without a question. `deliver` resolves to the way out of the screen.
 */
export function useDraft<Fields extends Record<string, string>>(
  schema: z.ZodType<Fields>,
  initial: NoInfer<Fields>,
  deliver: (text: Fields) => Promise<() => void>,
): Draft<Fields> {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const [typed, setTyped] = useState<Partial<Fields>>({});
  const [wasTried, setTried] = useState(false);
  const [isSending, setSending] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const isDelivered = useRef(false);

  const values = { ...initial, ...typed };
  const checked = schema.safeParse(values);
  const faults = wasTried && checked.error ? z.flattenError(checked.error).fieldErrors : undefined;
  const isChanged = Object.keys(typed).some((name) => values[name] !== initial[name]);

  usePreventRemove(isChanged, async ({ data }) => {
    const question = { title: "Discard what you wrote?", confirmLabel: "Discard", cancelLabel: "Keep writing" };
    if (isDelivered.current || (await confirm({ ...question, destructive: true }))) navigation.dispatch(data.action);
  });

  return {
    field: (name) => ({
      value: values[name],
      error: faults?.[name]?.[0],
      onChangeText: (text) => setTyped((earlier) => ({ ...earlier, [name]: text })),
    }),
    failure,
    isSending,
    send() {
      setTried(true);
      if (!checked.success) return;
      setSending(true);
      setFailure(null);
      deliver(checked.data).then(
        (leave) => {
          isDelivered.current = true;
          leave();
        },
        (error) => {
          setFailure(asRequestError(error).message);
          setSending(false);
        },
      );
    },
  };
}
