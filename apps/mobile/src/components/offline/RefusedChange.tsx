import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { Row } from "@/components/common/Row";
import type { RefusedItem } from "@/hooks/offline/useOutbox";

interface RefusedChangeProps {
  item: RefusedItem;
  onRetry(item: RefusedItem): void;
  onDiscard(item: RefusedItem): void;
}

export function RefusedChange({ item, onRetry, onDiscard }: RefusedChangeProps): ReactElement {
  const { label, reason } = item;
  return (
    <Card variant="rows">
      <Row icon="alert-circle" tone="danger" title={label} detail={reason} />
      <View className="flex-row justify-end gap-2 pb-3">
        <Button
          size="small"
          variant="softDanger"
          label="Discard"
          spokenLabel={`Discard ${label}`}
          onPress={() => onDiscard(item)}
        />
        <Button
          size="small"
          variant="soft"
          label="Retry"
          spokenLabel={`Retry ${label}`}
          onPress={() => onRetry(item)}
        />
      </View>
    </Card>
  );
}
