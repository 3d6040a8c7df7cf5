import type { ReactElement } from "react";
import { ActionBar } from "../../common/ActionBar";
import { Button } from "../../common/Button";
import { IconButton } from "../../common/IconButton";

interface RunnerBarProps {
  page: number;
  pageCount: number;
  isSubmitting: boolean;
  onTurn(page: number): void;
  onOverview(): void;
  onSubmit(): void;
}

export function RunnerBar({
  page,
  pageCount,
  isSubmitting,
  onTurn,
  onOverview,
  onSubmit,
}: RunnerBarProps): ReactElement {
  const forward =
    page === pageCount - 1 || isSubmitting
      ? { label: "Submit", onPress: onSubmit }
      : { label: "Next", onPress: () => onTurn(page + 1) };
  return (
    <ActionBar>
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
        label="All questions"
        disabled={isSubmitting}
        onPress={onOverview}
      />
      <Button className="flex-1" busy={isSubmitting} {...forward} />
    </ActionBar>
  );
}
