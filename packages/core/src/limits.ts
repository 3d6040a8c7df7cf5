const MB = 1024 * 1024;
const GB = 1024 * MB;

/** Input past any of these gets a quick refusal that names the limit. */
export const limits = {
  requestBytes: 2 * MB,
  essayCharacters: 20_000,
  shortAnswerCharacters: 500,
  questionsInQuiz: 500,
  optionsInQuestion: 50,
  lessonsInCourse: 2_000,
  enrollmentsOfLearner: 5_000,
  questionBankBytes: 50 * MB,
  contentFileBytes: 10 * MB,
  backOfficeRequestBytes: 200 * MB,
  staffListBytes: 50 * MB,
  staffListRows: 200_000,
  publishedFileBytes: 4 * GB,
  unpackedPackageBytes: 4 * GB,
  filesInPackage: 50_000,
  uploadBytes: 50 * MB,
  filesInSubmission: 5,
  postCharacters: 5_000,
  commentCharacters: 2_000,
  commentsInPost: 5_000,
  graderFeedbackCharacters: 5_000,
  watchedRangesInSave: 2_000,
  requestsPerMinute: 3_000,
  signInTries: 10,
  signInWindowMinutes: 15,
} as const;
