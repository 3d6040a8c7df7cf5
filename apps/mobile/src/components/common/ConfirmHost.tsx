import { useState, type ReactElement, type ReactNode } from "react";
import { ConfirmContext, type Ask, type Question } from "@/hooks/useConfirm";
import { Button } from "./Button";
import { DialogPanel } from "./DialogPanel";
import { Overlay } from "./Overlay";
import { Text } from "./Text";

interface Asked extends Question {
  answer(agreed: boolean): void;
}

/** Draws the questions that `useConfirm` asks, one at a time. */
export function ConfirmHost({ children }: { children: ReactNode }): ReactElement {
  const [waiting, setWaiting] = useState<Asked[]>([]);
  const [ask] = useState(
    (): Ask => (question, withdrawn) =>
      new Promise((resolve) => {
        function answer(agreed: boolean): void {
          setWaiting((all) => all.filter((each) => each.answer !== answer));
          resolve(agreed);
        }
        withdrawn.addEventListener("abort", () => answer(false));
        setWaiting((earlier) => [...earlier, { ...question, answer }]);
      }),
  );
  const [asked] = waiting;

  return (
    <ConfirmContext value={ask}>
      {children}
      {asked && (
        <Overlay label={asked.title} onClose={() => asked.answer(false)}>
          <DialogPanel
            title={asked.title}
            actions={
              <>
                <Button
                  size="medium"
                  variant="outlined"
                  className="grow"
                  label={asked.cancelLabel ?? "Cancel"}
                  onPress={() => asked.answer(false)}
                />
                <Button
                  size="medium"
                  variant={asked.destructive ? "danger" : "filled"}
                  className="grow"
                  label={asked.confirmLabel}
                  onPress={() => asked.answer(true)}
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
