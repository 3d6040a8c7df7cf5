import { useState, type ReactElement, type ReactNode } from "react";
import { ConfirmContext, type Confirm, type Question } from "@/hooks/useConfirm";
import { Button } from "./Button";
import { DialogPanel } from "./DialogPanel";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface Asked extends Question {
  resolve(agreed: boolean): void;
}

/** Draws the questions that `useConfirm` asks, one at a time. */
export function ConfirmHost({ children }: { children: ReactNode }): ReactElement {
  const [waiting, setWaiting] = useState<Asked[]>([]);
  const [confirm] = useState<Confirm>(
    () => (question: Question) =>
      new Promise<boolean>((resolve) => setWaiting((earlier) => [...earlier, { ...question, resolve }])),
  );
  const [asked] = waiting;

  function answer(agreed: boolean): void {
    setWaiting((all) => all.filter((each) => each !== asked));
    asked?.resolve(agreed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {asked && (
        <Overlay label={asked.title} onClose={() => answer(false)}>
          <DialogPanel
            title={asked.title}
            actions={
              <>
                <Button
                  size="medium"
                  variant="outlined"
                  className="grow"
                  label={asked.cancelLabel ?? "Cancel"}
                  onPress={() => answer(false)}
                />
                <Button
                  size="medium"
                  variant={asked.destructive ? "danger" : "filled"}
                  className="grow"
                  label={asked.confirmLabel}
                  onPress={() => answer(true)}
                />
              </>
            }
          >
            {asked.message ? <Text tone="muted">{asked.message}</Text> : null}
          </DialogPanel>
        </Overlay>
      )}
    </ConfirmContext>
  );
}
