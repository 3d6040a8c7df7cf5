import type { PackageItem } from "@companion/core/contracts/files";
import type { ScormAttempt } from "@companion/core/contracts/scorm";
import type { ReactElement } from "react";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import { ScrollBody } from "@/components/common/ScrollBody";

type SavedPart = Pick<ScormAttempt, "partId" | "completed">;

interface PartListProps {
  items: readonly PackageItem[];
  saved: readonly SavedPart[];
  onOpen(item: PackageItem): void;
}

const looks = {
  reading: { detail: "Reading", icon: "document-text", tone: "muted" },
  notStarted: { detail: "Not started", icon: "cube", tone: "primary" },
  started: { detail: "In progress", icon: "contrast", tone: "primary" },
  completed: { detail: "Completed", icon: "checkmark-circle", tone: "success" },
} as const;

function stateOf(item: PackageItem, part: SavedPart | undefined): keyof typeof looks {
  if (item.type === "asset") return "reading";
  if (!part) return "notStarted";
  return part.completed ? "completed" : "started";
}

export function PartList({ items, saved, onOpen }: PartListProps): ReactElement {
  const savedById = new Map(saved.map((part) => [part.partId, part]));
  return (
    <ScrollBody className="w-full max-w-readable self-center px-4 pb-6">
      <Card variant="rows">
        {items.map((item) => (
          <Row
            key={item.id}
            title={item.title}
            {...looks[stateOf(item, savedById.get(item.id))]}
            onPress={() => onOpen(item)}
          />
        ))}
      </Card>
    </ScrollBody>
  );
}
