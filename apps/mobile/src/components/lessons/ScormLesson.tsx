import { scoParts } from "@companion/core/scorm/parts";
import { useState, type ReactElement } from "react";
import { QueryView } from "@/components/common/QueryView";
import type { LessonInCourse } from "@/hooks/courses/useLesson";
import { useScormContent, type ScormContent } from "@/hooks/lessons/useLessonContent";
import { useProgressSaves } from "@/hooks/lessons/useProgressSaves";
import { useScormParts } from "@/hooks/lessons/useScormParts";
import { LessonFooter } from "./LessonFooter";
import { PartList } from "./PartList";
import { RunningPart } from "./RunningPart";

export function ScormLesson(props: LessonInCourse): ReactElement {
  const content = useScormContent(props.lesson);
  return (
    <QueryView query={content}>{(data) => <OpenPackage {...props} content={data} onFail={content.fail} />}</QueryView>
  );
}

interface OpenPackageProps extends LessonInCourse {
  content: ScormContent;
  onFail(): void;
}

/** A package of one item runs at once. One of several lists them first. */
function OpenPackage({ content, onFail, ...props }: OpenPackageProps): ReactElement {
  const { items, baseUrl } = content.contents;
  const { report } = useProgressSaves(props, true);
  const { saved, cmiToLaunch, commit } = useScormParts(props, content);
  const hasList = items.length > 1;
  const [item, setItem] = useState(hasList ? undefined : items[0]);

  const scos = scoParts(content.contents);
  const isComplete = (id: string): boolean => saved.some((part) => part.partId === id && part.completed);
  const footer =
    scos.length === 0 ? (
      <LessonFooter {...props} hint="Done with this lesson?" onMarkComplete={() => report({ status: "completed" })} />
    ) : (
      <LessonFooter
        {...props}
        hint={
          hasList
            ? `${scos.filter(({ id }) => isComplete(id)).length} of ${scos.length} completed`
            : "Saved, but not complete yet"
        }
      />
    );

  if (!item) {
    return (
      <>
        <PartList items={items} saved={saved} onOpen={setItem} />
        {footer}
      </>
    );
  }
  return (
    <RunningPart
      baseUrl={baseUrl}
      title={hasList ? item.title : props.lesson.title}
      href={item.href}
      cmiToLaunch={() => cmiToLaunch(item)}
      onCommit={(cmi) => commit(item, cmi)}
      onFail={onFail}
      onBackToList={hasList ? () => setItem(undefined) : undefined}
      isDone={item.type === "asset" || isComplete(item.id)}
      footer={footer}
    />
  );
}
