import type { ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { ScrollBody } from "@/components/common/ScrollBody";
import { SectionHead } from "@/components/common/SectionHead";
import { AchievementGrid } from "@/components/progress/AchievementGrid";
import { Completion } from "@/components/progress/Completion";
import { WeeklyHours } from "@/components/progress/WeeklyHours";
import { useEntries } from "@/hooks/courses/useEntries";
import { useEffort } from "@/hooks/profile/useEffort";

export function ProgressScreen(): ReactElement {
  const effort = useEffort();
  const { data: entries } = useEntries();

  return (
    <Screen>
      <DetailHeader title="Progress" />
      <QueryView query={effort}>
        {({ timeSpentSec, weeks, achievements }) => (
          <ScrollBody onRefresh={effort.refetch} className="gap-4 px-4 pb-6">
            {entries && <Completion entries={entries} timeSpentSec={timeSpentSec} />}
            <WeeklyHours weeks={weeks} />
            <SectionHead title="Achievements" count={achievements.length} />
            <AchievementGrid earned={achievements} />
          </ScrollBody>
        )}
      </QueryView>
    </Screen>
  );
}
