import type { GradingQuery } from "@companion/core/contracts/grading";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { ChipRow } from "@/components/common/ChipRow";
import { DetailHeader } from "@/components/common/DetailHeader";
import { EmptyState } from "@/components/common/EmptyState";
import { List } from "@/components/common/List";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { QueueCard } from "@/components/grading/QueueCard";
import { useGradingQueue } from "@/hooks/grading/useGradingQueue";
import type { ScreenProps } from "@/navigation/routes";

const whenEmpty = {
  waiting: {
    icon: "checkmark-done",
    title: "Nothing to grade",
    message: "Essays and assignments appear here, oldest first.",
  },
  graded: {
    icon: "create",
    title: "Nothing graded yet",
    message: "Graded work appears here, where you can correct it.",
  },
} as const;

export function GradingQueueScreen({ navigation }: ScreenProps<"GradingQueue">): ReactElement {
  const [status, setStatus] = useState<GradingQuery["status"]>("waiting");
  const queue = useGradingQueue(status);
  const chips = [
    { value: "waiting", label: "Waiting", count: queue.waitingCount },
    { value: "graded", label: "Graded" },
  ] as const;

  return (
    <Screen>
      <DetailHeader title="Grading Queue" />
      <View className="px-4 pb-3">
        <ChipRow label="Work to show" chips={chips} chosen={status} onChoose={setStatus} />
      </View>
      <QueryView query={queue}>
        {(rows) => (
          <List
            key={status}
            data={rows}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => (
              <QueueCard row={item} onPress={() => navigation.navigate("Grade", { itemId: item.id })} />
            )}
            onRefresh={queue.refetch}
            onEndReached={queue.loadMore}
            ListEmptyComponent={<EmptyState {...whenEmpty[status]} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
