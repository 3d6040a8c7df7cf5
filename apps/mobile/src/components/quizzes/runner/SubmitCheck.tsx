import { Fragment, type ReactElement } from "react";
import { Button } from "../../common/Button";
import { Dialog } from "../../common/Dialog";
import { Text } from "../../common/Text";
import type { PageMark } from "./pageMarks";
import { PageTiles } from "./PageTiles";

interface SubmitCheckProps {
  marks: PageMark[];
  onPick(page: number): void;
  onSubmit(): void;
  onClose(): void;
}

export function SubmitCheck({ marks, onPick, onSubmit, onClose }: SubmitCheckProps): ReactElement {
  const groups = Object.entries({
    unanswered: marks.filter(({ completeness }) => completeness === "unanswered"),
    "partly answered": marks.filter(({ completeness }) => completeness === "partly"),
    flagged: marks.filter(({ flagged }) => flagged),
  }).filter(([, group]) => group.length > 0);

  return (
    <Dialog
      open
      title="Submit now?"
      onClose={onClose}
      actions={
        <>
          <Button size="medium" variant="outlined" className="grow" label="Keep going" onPress={onClose} />
          <Button size="medium" className="grow" label="Submit anyway" onPress={onSubmit} />
        </>
      }
    >
      <Text tone="muted">You can’t change your answers afterwards.</Text>
      {groups.map(([words, group]) => (
        <Fragment key={words}>
          <Text variant="secondaryStrong" heading={3} className="pt-2">
            {group.length} {words}
          </Text>
          <PageTiles marks={group} onPick={onPick} />
        </Fragment>
      ))}
    </Dialog>
  );
}
