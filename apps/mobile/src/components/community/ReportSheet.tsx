import type { ReactElement } from "react";
import type { ThreadActions } from "@/hooks/community/useThreadActions";
import { Button } from "../common/Button";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

const reasons = ["Offensive or harassing", "Confidential information", "Spam", "Something else"];

export function ReportSheet({ actions: { reported, askToReport, report } }: { actions: ThreadActions }): ReactElement {
  return (
    <Sheet open={reported !== null} title={`Report this ${reported?.kind}`} onClose={() => askToReport(null)}>
      <Text tone="muted">Choose a reason to send it. Your administrator will see your name; the author will not.</Text>
      {reasons.map((reason) => (
        <Button key={reason} variant="outlined" size="medium" label={reason} onPress={() => report(reason)} />
      ))}
    </Sheet>
  );
}
