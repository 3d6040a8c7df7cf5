import { shareDone } from "@companion/core/progress/place";
import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { QueryView } from "@/components/common/QueryView";
import type { LessonInCourse } from "@/hooks/courses/useLesson";
import { useLessonFile } from "@/hooks/lessons/useLessonContent";
import { useProgressSaves } from "@/hooks/lessons/useProgressSaves";
import { LessonFooter } from "./LessonFooter";
import { VideoViewer } from "./viewers/VideoViewer";

/** Someone who stopped this close to the end has come back to watch it again. */
const END_SEC = 2;

export function VideoLesson(props: LessonInCourse): ReactElement {
  const { title, durationSec, lastPositionSec } = props.lesson;
  const file = useLessonFile(props.lesson);
  const { report, saveNow } = useProgressSaves(props, file.data !== undefined);
  const isShown = useIsFocused();
  const stoppedSec = lastPositionSec ?? 0;
  const watchedPercent = Math.floor(100 * shareDone(props.lesson, props.lesson));

  return (
    <QueryView query={file}>
      {({ uri, isDownload }) => (
        <>
          <View className="flex-1">
            <VideoViewer
              uri={uri}
              title={title}
              startSec={stoppedSec < (durationSec ?? Infinity) - END_SEC ? stoppedSec : 0}
              durationSec={durationSec ?? 0}
              isShown={isShown}
              renewUri={isDownload ? undefined : file.renewUri}
              onMove={(positionSec, played) =>
                report({ lastPositionSec: positionSec, watched: played ? [played] : undefined })
              }
              onPause={saveNow}
              onFail={file.fail}
            />
          </View>
          <LessonFooter
            {...props}
            hint={durationSec ? `${watchedPercent}% watched · completes at 90%` : "Watched it all?"}
            onMarkComplete={durationSec ? undefined : () => report({ status: "completed" })}
          />
        </>
      )}
    </QueryView>
  );
}
