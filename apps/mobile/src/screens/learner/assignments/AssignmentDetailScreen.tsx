import type { ReactElement } from "react";
import { AssignmentBody } from "@/components/assignments/AssignmentBody";
import { DetailHeader } from "@/components/common/DetailHeader";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { TimeInLesson } from "@/components/lessons/TimeInLesson";
import { useAssignment } from "@/hooks/assignments/useAssignment";
import type { ScreenProps } from "@/navigation/routes";

export function AssignmentDetailScreen({ route }: ScreenProps<"AssignmentDetail">): ReactElement {
  const query = useAssignment(route.params.assignmentId);
  return (
    <Screen>
      <DetailHeader title="Assignment" />
      <QueryView query={query}>
        {(assignment) => <AssignmentBody key={assignment.id} assignment={assignment} onRefresh={query.refetch} />}
      </QueryView>
      {query.data && <TimeInLesson key={query.data.id} lessonId={query.data.lessonId} courseId={query.data.courseId} />}
    </Screen>
  );
}
