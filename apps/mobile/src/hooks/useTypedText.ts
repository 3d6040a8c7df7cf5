import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { useAppStore } from "@/store/hooks";
import { textKept, type TypedFields } from "@/store/unsentText";

interface TypedText<Fields> {
  values: Fields;
  isChanged: boolean;
  type(name: keyof Fields, text: string): void;
  /** Removes the device's copy. */
  forget(): void;
}

/** A form's text. What differs from `initial` is kept on the device under `keptAs`, and is there when it next opens. */
export function useTypedText<Fields extends Record<string, string>>(
  keptAs: string | null,
  initial: Fields,
): TypedText<Fields> {
  const store = useAppStore();
  const navigation = useNavigation();
  const kept = (): TypedFields | undefined => (keptAs ? (store.getState().unsentText.forms[keptAs] ?? {}) : undefined);
  const [typed, setTyped] = useState(() => kept() ?? {});
  const changes = Object.entries(typed).filter(([name, text]) => text !== initial[name]);

  function keep(fields: TypedFields): void {
    if (keptAs) store.dispatch(textKept({ form: keptAs, fields }));
  }
  const keepChanges = useEffectEvent(() => keep(Object.fromEntries(changes)));
  useEffect(() => keepChanges(), [typed]);

  // The same form can be opened again over this one, and its text changed or sent from there.
  const catchUp = useEffectEvent(() => setTyped((earlier) => kept() ?? earlier));
  useEffect(() => navigation.addListener("focus", () => catchUp()), [navigation]);

  return {
    values: { ...initial, ...typed },
    isChanged: changes.length > 0,
    type: (name, text) => setTyped((earlier) => ({ ...earlier, [name]: text })),
    forget: () => keep({}),
  };
}
