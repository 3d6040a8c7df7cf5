import type { ReactElement } from "react";
import { View } from "react-native";
import { QueryView } from "@/components/common/QueryView";
import type { LessonInCourse } from "@/hooks/courses/useLesson";
import { useLessonFile } from "@/hooks/lessons/useLessonContent";
import { useProgressSaves } from "@/hooks/lessons/useProgressSaves";
import { LessonFooter } from "./LessonFooter";
import { PdfReader } from "./PdfReader";

export function PdfLesson(props: LessonInCourse): ReactElement {
  const { title, lastPage, pageCount } = props.lesson;
  const file = useLessonFile(props.lesson);
  const { report } = useProgressSaves(props, file.data !== undefined);

  return (
    <QueryView query={file}>
      {({ uri }) => (
        <View className="w-full max-w-readable flex-1 self-center">
          <PdfReader
            uri={uri}
            title={title}
            startPage={Math.min(lastPage ?? 1, pageCount ?? Infinity)}
            onPageShown={(page) => report({ lastPage: page })}
            onFail={file.fail}
          />
          <LessonFooter {...props} hint="Completes on the last page" />
        </View>
      )}
    </QueryView>
  );
}
