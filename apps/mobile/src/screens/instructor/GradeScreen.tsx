import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { GradingForm } from "@/components/grading/GradingForm";
import { useGradingItem } from "@/hooks/grading/useGradingItem";
import type { ScreenProps } from "@/navigation/routes";

export function GradeScreen({ route }: ScreenProps<"Grade">): ReactElement {
  const query = useGradingItem(route.params.itemId);
  return (
    <Screen>
      <DetailHeader title="Grade" />
      <QueryView query={query}>
        {(item) => <GradingForm key={item.id} item={item} onReload={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
