import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { GradingForm } from "@/components/grading/GradingForm";
import { useGradingItem } from "@/hooks/grading/useGradingItem";
import { toast } from "@/hooks/toast";
import type { ScreenProps } from "@/navigation/routes";

export function GradeScreen({ navigation, route }: ScreenProps<"Grade">): ReactElement {
  const query = useGradingItem(route.params.itemId);

  function goOn(nextId: string | null): void {
    toast.success("Grade saved");
    if (nextId) navigation.replace("Grade", { itemId: nextId });
    else navigation.popTo("GradingQueue");
  }

  return (
    <Screen>
      <DetailHeader title="Grade" />
      <QueryView query={query}>
        {(item) => <GradingForm key={item.id} item={item} onReload={query.refetch} onSaved={goOn} />}
      </QueryView>
    </Screen>
  );
}
