import type { ReactElement } from "react";
import { EmptyState } from "@/components/common/EmptyState";
import { countOf } from "@/format/quantities";
import type { MyCourses } from "@/hooks/courses/useMyCourses";

const underChip = {
  in_progress: { icon: "play-circle", title: "Nothing in progress" },
  completed: { icon: "checkmark-circle", title: "Nothing completed" },
  not_started: { icon: "rocket", title: "Nothing left to start" },
} as const;

/** Says which of the learner's choices emptied the list, and undoes that one. */
export function NoMatches({ list: { counts, choices, choose } }: { list: MyCourses }): ReactElement {
  const query = choices.query.trim();
  const isFiltered = choices.filters.length > 0;

  if (choices.chip !== "all" && counts.all > 0) {
    const others = countOf(counts.all, query || isFiltered ? "matching course" : "course");
    return (
      <EmptyState
        {...underChip[choices.chip]}
        message={`You have ${others} with another status.`}
        action={{ label: "Show all", onPress: () => choose({ chip: "all" }) }}
      />
    );
  }

  const causes = [query && `“${query}”`, isFiltered && "these filters"].filter(Boolean).join(" with ");
  const undo = [query && "search", isFiltered && "filters"].filter(Boolean).join(" and ");
  return (
    <EmptyState
      icon="search"
      title="No matching courses"
      message={`None of your courses match ${causes}.`}
      action={{ label: `Clear ${undo}`, onPress: () => choose({ query: "", filters: [] }) }}
    />
  );
}
