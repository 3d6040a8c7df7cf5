import type { ReactElement } from "react";
import { View } from "react-native";
import { ProgressBar } from "@/components/common/ProgressBar";
import type { PageMark } from "./pageMarks";

/** More segments than this would be too thin to read. */
const MOST_SEGMENTS = 20;

export function PageStrip({ marks, page }: { marks: PageMark[]; page: number }): ReactElement {
  if (marks.length > MOST_SEGMENTS) {
    const answered = marks.filter(({ completeness }) => completeness !== "unanswered").length;
    return <ProgressBar percent={(100 * answered) / marks.length} className="mx-4 mb-1" />;
  }
  function colourOf(mark: PageMark): string {
    if (mark.flagged) return "bg-warning";
    if (mark.completeness === "answered") return "bg-primary";
    if (mark.completeness === "partly") return "bg-primary opacity-40";
    return mark.page === page ? "bg-input-border" : "bg-surface";
  }
  return (
    <View aria-hidden className="mx-4 h-2.5 flex-row items-center gap-1">
      {marks.map((mark) => (
        <View
          key={mark.page}
          className={`flex-1 rounded-full ${mark.page === page ? "h-2.5" : "h-1.5"} ${colourOf(mark)}`}
        />
      ))}
    </View>
  );
}
