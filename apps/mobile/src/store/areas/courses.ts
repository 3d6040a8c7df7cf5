import { courseChoicesSlice } from "../courses/choices";
import { shelvesSlice } from "../courses/shelves";
import { coursesSlice } from "../courses/slice";
import type { Keep } from "../keep";

export const courseSlices = (keep: Keep) =>
  ({
    courses: keep("courses", coursesSlice.reducer, { only: ["list"], large: true }),
    shelves: keep("shelves", shelvesSlice.reducer, { large: true }),
    courseChoices: keep("courseChoices", courseChoicesSlice.reducer, { only: ["chip", "sort", "layout"] }),
  }) as const;
