import { gradeRequest, type GradingItem } from "@companion/core/contracts/grading";
import { scoreFault } from "@companion/core/grading/scoreFault";
import { authoredNumber } from "@companion/core/quizzes/authoredValues";
import { useState } from "react";
import { gradingApi } from "@/services/grading";
import { asRequestError } from "../requestErrors";

const { useGradeMutation } = gradingApi;

type Fields = Record<"score" | "feedback", string>;

export interface GradeForm extends Fields {
  faults: Partial<Fields>;
  change(field: keyof Fields, text: string): void;
  /** Resolves to what is wrong with the fields, in which case nothing was sent. */
  save(): Promise<Partial<Fields>>;
  isSaving: boolean;
  hasUnsaved: boolean;
  error: unknown;
  /** Set once the grade is saved. `nextId` is the oldest item that still waits. */
  saved: { nextId: string | null } | undefined;
}

export function useGradeForm(item: GradingItem, reloadItem: () => unknown): GradeForm {
  const [initial] = useState<Fields>({ score: String(item.score ?? ""), feedback: item.feedback ?? "" });
  const [fields, setFields] = useState(initial);
  const [faults, setFaults] = useState<Partial<Fields>>({});
  const [grade, { data: saved, isLoading, error }] = useGradeMutation();

  async function save(): Promise<Partial<Fields>> {
    const score = authoredNumber.safeParse(fields.score).data ?? NaN;
    const found = {
      score: scoreFault(score, item.maxScore) ?? undefined,
      feedback: gradeRequest.shape.feedback.safeParse(fields.feedback).error?.issues[0]?.message,
    };
    setFaults(found);
    if (found.score || found.feedback) return found;
    const reply = await grade({ itemId: item.id, isCorrection: item.score !== null, score, feedback: fields.feedback });
    if (asRequestError(reply.error).code === "already_graded") reloadItem();
    return {};
  }

  return {
    ...fields,
    faults,
    change(field, text) {
      setFields({ ...fields, [field]: text });
      setFaults({ ...faults, [field]: undefined });
    },
    save,
    isSaving: isLoading,
    hasUnsaved: !saved && (fields.score !== initial.score || fields.feedback !== initial.feedback),
    error,
    saved,
  };
}
