import { gradeRequest, type GradingItem } from "@companion/core/contracts/grading";
import { scoreFault } from "@companion/core/grading/scoreFault";
import { authoredNumber } from "@companion/core/quizzes/authoredValues";
import { z } from "zod";
import { gradingApi } from "@/services/grading";
import { asRequestError } from "../requestErrors";
import { toast } from "../toast";
import { useAppNavigation } from "../useAppNavigation";
import { useDraft, type Draft } from "../useDraft";

const { useGradeMutation } = gradingApi;

const scoreIn = (text: string): number => authoredNumber.safeParse(text).data ?? NaN;

/** Saving goes on to the oldest item that still waits; a correction, or the last grade, goes back to the queue. */
export function useGradeDraft(
  item: GradingItem,
  reloadItem: () => unknown,
): Draft<Record<"score" | "feedback", string>> {
  const navigation = useAppNavigation();
  const [grade] = useGradeMutation();
  const isCorrection = item.score !== null;
  const form = z.object({
    score: z.string().superRefine((text, check) => {
      const fault = scoreFault(scoreIn(text), item.maxScore);
      if (fault) check.addIssue(fault);
    }),
    feedback: gradeRequest.shape.feedback,
  });
  const initial = { score: String(item.score ?? ""), feedback: item.feedback ?? "" };

  return useDraft({ schema: form, initial, keptAs: `grade/${item.id}` }, async ({ score, feedback }) => {
    const { data, error } = await grade({ itemId: item.id, isCorrection, score: scoreIn(score), feedback });
    if (asRequestError(error).code === "already_graded") reloadItem();
    if (!data) throw error;
    toast.success("Grade saved");
    const nextId = isCorrection ? null : data.nextId;
    return () => (nextId ? navigation.replace("Grade", { itemId: nextId }) : navigation.popTo("GradingQueue"));
  });
}
