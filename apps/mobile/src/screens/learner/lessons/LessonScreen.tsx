import type { LessonType } from "@companion/core/contracts/courses";
import { useEffect, useEffectEvent, type ComponentType, type ReactElement } from "react";
import { DetailHeader } from "@/components/common/DetailHeader";
import { EmptyPage } from "@/components/common/EmptyPage";
import { QueryView } from "@/components/common/QueryView";
import { Screen } from "@/components/common/Screen";
import { Spinner } from "@/components/common/Spinner";
import { InteractiveLesson } from "@/components/lessons/InteractiveLesson";
import { PdfLesson } from "@/components/lessons/PdfLesson";
import { ScormLesson } from "@/components/lessons/ScormLesson";
import { VideoLesson } from "@/components/lessons/VideoLesson";
import { LessonDownloadButton } from "@/components/offline/LessonDownloadButton";
import type { LessonInCourse } from "@/hooks/courses/useLesson";
import { useOpenLesson } from "@/hooks/courses/useOpenLesson";
import { useCurrentLesson } from "@/hooks/lessons/useCurrentLesson";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import type { ScreenProps } from "@/navigation/routes";

/** A link to a quiz or an assignment arrives here too, and is passed on to its own screen. */
function PassOn({ course, lesson }: LessonInCourse): ReactElement {
  const openInstead = useOpenLesson("replace");
  const passOn = useEffectEvent(() => openInstead(course.id, lesson));
  useEffect(() => passOn(), []);
  return <Spinner />;
}

function Locked({ course, lesson }: LessonInCourse): ReactElement {
  const navigation = useAppNavigation();
  const action = { label: "Open the course", onPress: () => navigation.popTo("CourseDetail", { courseId: course.id }) };
  return (
    <EmptyPage icon="lock-closed" tone="muted" title="Locked" message={lesson.lockedReason ?? ""} action={action} />
  );
}

const players: Record<LessonType, ComponentType<LessonInCourse>> = {
  video: VideoLesson,
  pdf: PdfLesson,
  document: PdfLesson,
  interactive: InteractiveLesson,
  scorm12: ScormLesson,
  scorm2004: ScormLesson,
  quiz: PassOn,
  assignment: PassOn,
};

function OneLesson({ lessonId, courseId }: ScreenProps<"Lesson">["route"]["params"]): ReactElement {
  const query = useCurrentLesson(lessonId, courseId);
  return (
    <Screen fullWidth>
      <DetailHeader title={query.data?.lesson.title ?? "Lesson"}>
        {query.data && <LessonDownloadButton {...query.data} variant="round" />}
      </DetailHeader>
      <QueryView query={query}>
        {(data) => {
          const Player = data.lesson.lockedReason ? Locked : players[data.lesson.type];
          return <Player {...data} />;
        }}
      </QueryView>
    </Screen>
  );
}

/** Opening a link to another lesson changes this screen's params, and nothing of the first may carry over. */
export function LessonScreen({ route: { params } }: ScreenProps<"Lesson">): ReactElement {
  return <OneLesson key={params.lessonId} {...params} />;
}
