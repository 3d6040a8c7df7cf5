import { useDraftSaving } from "@/hooks/quizzes/useDraftSaving";

export function DraftSaving(): null {
  useDraftSaving();
  return null;
}
