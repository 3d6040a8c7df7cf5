import type { ReactElement } from "react";
import { View } from "react-native";
import { QueryView } from "@/components/common/QueryView";
import type { LessonInCourse } from "@/hooks/courses/useLesson";
import { useWebContent } from "@/hooks/lessons/useLessonContent";
import { useProgressSaves } from "@/hooks/lessons/useProgressSaves";
import { LessonFooter } from "./LessonFooter";
import { ContentFrame } from "./viewers/ContentFrame";

export function InteractiveLesson(props: LessonInCourse): ReactElement {
  const content = useWebContent(props.lesson);
  const { report } = useProgressSaves(props, content.data !== undefined);

  return (
    <QueryView query={content}>
      {(page) => (
        <>
          <View className="flex-1 border-t border-border">
            <ContentFrame {...page} title={props.lesson.title} onFail={content.fail} />
          </View>
          <LessonFooter
            {...props}
            hint="Done with this lesson?"
            onMarkComplete={() => report({ status: "completed" })}
          />
        </>
      )}
    </QueryView>
  );
}
