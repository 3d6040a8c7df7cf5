import { authoredNumber } from "@companion/core/quizzes/authoredValues";
import { quoted, Skipped } from "./reading";

export function readPoints(text = ""): number {
  if (text === "") return 1;
  const { data: points } = authoredNumber.safeParse(text);
  if (points === undefined) throw new Skipped(`Its points, ${quoted(text)}, are not a number`);
  return points;
}
