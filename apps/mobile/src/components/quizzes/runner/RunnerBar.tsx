import { useState, type ReactElement, type ReactNode } from "react";
import { ActionBar } from "@/components/common/ActionBar";
import { Button } from "@/components/common/Button";
import { IconButton } from "@/components/common/IconButton";
import { Overlay } from "@/components/common/Overlay";
import { Overview } from "./Overview";
import { needsALook, type PageMark } from "./pageMarks";
import { SubmitCheck } from "./SubmitCheck";

const titles = { overview: "All questions", check: "Submit now?" };

interface RunnerBarProps {
  marks: PageMark[];
  page: number;
  isSubmitting: boolean;
  onTurn(page: number): void;
  onSubmit(): void;
  /** What stands over the buttons. */
  children: ReactNode;
}

/** The ways through a quiz: page by page, by the overview, and out by Submit, which asks first if anything is left. */
export function RunnerBar({ marks, page, isSubmitting, onTurn, onSubmit, children }: RunnerBarProps): ReactElement {
  const [overlay, setOverlay] = useState<keyof typeof titles | null>(null);
  const close = (): void => setOverlay(null);

  function jumpTo(picked: number): void {
    close();
    onTurn(picked);
  }
  function submitNow(): void {
    close();
    onSubmit();
  }
  const askToSubmit = (): void => (marks.some(needsALook) ? setOverlay("check") : submitNow());

  const forward =
    page === marks.length - 1 || isSubmitting
      ? { label: "Submit", onPress: askToSubmit }
      : { label: "Next", onPress: () => onTurn(page + 1) };

  return (
    <>
      <ActionBar>
        {children}
        <Button
          variant="outlined"
          className="flex-1"
          label="Back"
          disabled={page === 0}
          onPress={() => onTurn(page - 1)}
        />
        <IconButton
          variant="outlined"
          icon="grid-outline"
          label={titles.overview}
          disabled={isSubmitting}
          onPress={() => setOverlay("overview")}
          className="self-center"
        />
        <Button className="flex-1" busy={isSubmitting} {...forward} />
      </ActionBar>
      {overlay && (
        <Overlay label={titles[overlay]} onClose={close}>
          {overlay === "overview" ? (
            <Overview
              title={titles.overview}
              marks={marks}
              page={page}
              onPick={jumpTo}
              onSubmit={askToSubmit}
              onClose={close}
            />
          ) : (
            <SubmitCheck title={titles.check} marks={marks} onPick={jumpTo} onSubmit={submitNow} onClose={close} />
          )}
        </Overlay>
      )}
    </>
  );
}
