import type { ReactElement } from "react";
import type { ThreadActions } from "@/hooks/community/useThreadActions";
import { Card } from "../common/Card";
import { Row } from "../common/Row";
import { Sheet } from "../common/Sheet";
import { Text } from "../common/Text";

const reasons = ["Offensive or harassing", "Confidential information", "Spam", "Something else"];

export function ReportSheet({ actions: { reported, askToReport, report } }: { actions: ThreadActions }): ReactElement {
  return (
    <Sheet open={reported !== null} title={`Report this ${reported?.kind}`} onClose={() => askToReport(null)}>
      <Text tone="muted">Your administrator will see your name and the reason. The author is not told.</Text>
      <Card variant="rows">
        {reasons.map((reason) => (
          <Row key={reason} title={reason} onPress={() => report(reason)} />
        ))}
      </Card>
    </Sheet>
  );
}
