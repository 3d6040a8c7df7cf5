import { z } from "zod";
import { limits } from "../limits";
import { instant } from "./common";

const choice = z.object({ id: z.string(), text: z.string(), imageUrl: z.string().optional() });
export type Choice = z.infer<typeof choice>;

const asked = { id: z.string(), prompt: z.string(), points: z.number(), imageUrl: z.string().nullable() };

/** A question as it is put to a learner. Nothing in it tells the key. */
const question = z.discriminatedUnion("type", [
  z.object({ type: z.literal("single"), ...asked, options: z.array(choice) }),
  z.object({ type: z.literal("multiple"), ...asked, options: z.array(choice) }),
  z.object({ type: z.literal("true_false"), ...asked, options: z.array(choice) }),
  z.object({ type: z.literal("matching"), ...asked, left: z.array(choice), right: z.array(choice) }),
  z.object({ type: z.literal("short_answer"), ...asked }),
  z.object({ type: z.literal("essay"), ...asked }),
]);
export type Question = z.infer<typeof question>;
export type QuestionType = Question["type"];
export type QuestionOf<Type extends QuestionType> = Extract<Question, { type: Type }>;

export const questionType = z.enum(question.options.map(({ shape }) => shape.type.value));

const questionId = z.string().max(100);

/**
 * An option id (single, true_false), option ids (multiple), a right id for each left row with "" for a
 * blank (matching), or text. "" or [] takes an answer back.
 */
const answerValue = z.union([z.string(), z.array(z.string())], "Expected text or a list of ids");
export type AnswerValue = z.infer<typeof answerValue>;

export const answer = z.object({ questionId, value: answerValue });
export type Answer = z.infer<typeof answer>;

const answers = z.array(answer).max(limits.questionsInQuiz, `The limit is ${limits.questionsInQuiz} answers`);

/** PUT /attempts/:id/answers. 409 `attempt_closed` once the attempt is over: fetch its result then. */
export const saveAnswersRequest = z.object({
  deviceId: z.string().min(1).max(100),
  revision: z.int().min(0),
  answers,
  /** Every flagged question. Left out, the flags stay as they are. */
  flagged: z.array(questionId).max(limits.questionsInQuiz).optional(),
});
export type SaveAnswersRequest = z.infer<typeof saveAnswersRequest>;

/** The deadline comes back with each save, since extra time may be granted in mid-attempt. */
export const answersSaved = z.object({ deadlineAt: instant.nullable(), serverTime: instant });
export type AnswersSaved = z.infer<typeof answersSaved>;

/** POST /attempts/:id/submit. These answers are laid over the saved ones. */
export const submitRequest = z.object({ answers: answers.optional() });

const attemptIdentity = {
  id: z.string(),
  quizId: z.string(),
  lessonId: z.string(),
  courseId: z.string(),
  title: z.string(),
  number: z.int(),
  startedAt: instant,
};

/** POST /quizzes/:id/attempts. 409 `no_attempts_left`. */
export const openAttempt = z.object({
  ...attemptIdentity,
  status: z.literal("in_progress"),
  deadlineAt: instant.nullable(),
  serverTime: instant,
  questions: z.array(question),
  answers: z.array(answer),
  flagged: z.array(z.string()),
});
export type OpenAttempt = z.infer<typeof openAttempt>;

const outcomes = ["correct", "partial", "incorrect", "unanswered", "awaiting_grading"] as const;
export type Outcome = (typeof outcomes)[number];

/** One line of an answer, ready to draw: a picked option, a pair (`label` is its left side) or typed text. */
const answerLine = z.object({
  label: z.string().nullable(),
  /** "" for a pair that was left blank. */
  text: z.string(),
  imageUrl: z.string().optional(),
  /** Null until right answers may show. */
  mark: z.enum(["right", "wrong"]).nullable(),
  /** The author's feedback for picking this. */
  feedback: z.string().nullable(),
});
export type AnswerLine = z.infer<typeof answerLine>;

const keyLine = answerLine.pick({ label: true, text: true, imageUrl: true });
export type KeyLine = z.infer<typeof keyLine>;

export const markedQuestion = z.object({
  ...asked,
  type: questionType,
  outcome: z.enum(outcomes),
  earned: z.number(),
  feedback: z.string().nullable(),
  /** Empty when unanswered. */
  answer: z.array(answerLine),
  /** Null until right answers may show, and for an essay. */
  rightAnswer: z.array(keyLine).nullable(),
  /** The sum behind partial credit, such as "2 right − 1 wrong, of 3". Null until right answers may show. */
  working: z.string().nullable(),
  /** The lesson that teaches the question. */
  review: z.object({ lessonId: z.string(), title: z.string() }).nullable(),
  grader: z.object({ name: z.string(), comment: z.string() }).nullable(),
});
export type MarkedQuestion = z.infer<typeof markedQuestion>;

/** Right answers are `shown`, or this is what they wait for. */
const rightAnswerStates = ["shown", "after_pass", "after_pass_or_last", "after_open_attempt", "never"] as const;
export type RightAnswerState = (typeof rightAnswerStates)[number];

const standing = {
  /** With any extra attempts that this learner was given. */
  maxAttempts: z.int(),
  attemptsUsed: z.int(),
  /** Attempts not yet started. An open one can be resumed even at 0. */
  attemptsLeft: z.int(),
  openAttemptId: z.string().nullable(),
  /** Of the graded attempts that count. */
  bestPercent: z.int().nullable(),
  /** Whether any attempt passed. */
  quizPassed: z.boolean(),
  /** False after a pass that showed the answers: a retake then cannot raise the best score. */
  retakeCounts: z.boolean(),
  rightAnswers: z.enum(rightAnswerStates),
  /** Whom to ask, filled once no attempts are left without a pass. If empty then, an administrator. */
  contacts: z.array(z.object({ name: z.string(), email: z.string() })),
};

export const attemptResult = z.object({
  ...attemptIdentity,
  ...standing,
  status: z.enum(["awaiting_grading", "graded"]),
  submittedAt: instant,
  /** The points that needed no grader. */
  scoreAuto: z.number(),
  scoreFinal: z.number().nullable(),
  /** With the essays graded so far; it equals `scoreFinal` once there is one. */
  scoreSoFar: z.number(),
  total: z.number(),
  /** Of `scoreSoFar`, rounded down. */
  percent: z.int(),
  /** The most that grading can still bring. Null once graded. */
  highestPossible: z.object({ score: z.number(), percent: z.int() }).nullable(),
  passPercent: z.int(),
  passed: z.boolean().nullable(),
  /** Rounded up to a hundredth. Null unless the attempt is graded and did not pass. */
  pointsShort: z.number().nullable(),
  /** Of the graded attempt before this one. */
  previousPercent: z.int().nullable(),
  /** False for a retake after a pass that showed the answers. */
  counts: z.boolean(),
  timedOut: z.boolean(),
  /** Some answers reached the server too late to count. */
  lateAnswers: z.boolean(),
  /** How many questions practice would ask; 0 while right answers may not show. */
  practiceCount: z.int(),
  questions: z.array(markedQuestion),
});
export type AttemptResult = z.infer<typeof attemptResult>;

/** GET /attempts/:id */
export const attempt = z.discriminatedUnion("status", [openAttempt, attemptResult]);
export type Attempt = z.infer<typeof attempt>;

const attemptSummary = z.object({
  id: z.string(),
  number: z.int(),
  status: z.enum(["in_progress", "awaiting_grading", "graded"]),
  startedAt: instant,
  deadlineAt: instant.nullable(),
  submittedAt: instant.nullable(),
  percent: z.int().nullable(),
  passed: z.boolean().nullable(),
  counts: z.boolean(),
});
export type AttemptSummary = z.infer<typeof attemptSummary>;

/** GET /quizzes/:id */
export const quizIntro = z.object({
  ...standing,
  id: z.string(),
  lessonId: z.string(),
  courseId: z.string(),
  title: z.string(),
  courseTitle: z.string(),
  /** In one attempt. */
  questionCount: z.int(),
  /** Null when the questions are drawn from a bank and their points differ. */
  total: z.number().nullable(),
  /** With this learner's extra time. */
  timeLimitSec: z.int().nullable(),
  extraTimeSec: z.int(),
  passPercent: z.int(),
  shuffle: z.boolean(),
  /** To load before the clock starts. */
  imageUrls: z.array(z.string()),
  serverTime: instant,
  /** Oldest first. */
  attempts: z.array(attemptSummary),
});
export type QuizIntro = z.infer<typeof quizIntro>;

/**
 * GET /attempts/:id/practice: the missed questions. POST an `answer` to the same address to get it back
 * as a `markedQuestion`. Both are 403 `answers_hidden` until right answers may show.
 */
export const practice = z.object({ title: z.string(), questions: z.array(question) });
export type Practice = z.infer<typeof practice>;
