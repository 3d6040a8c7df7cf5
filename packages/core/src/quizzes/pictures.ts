import type { AuthoredQuestion } from "./authoredQuestion";

export function optionPictures(question: AuthoredQuestion): [option: string, picture: string][] {
  return "optionImages" in question ? Object.entries(question.optionImages ?? {}) : [];
}

/** Every picture that a question names: the prompt's, then the options'. */
export function picturesOf(question: AuthoredQuestion): string[] {
  return [...(question.image ? [question.image] : []), ...optionPictures(question).map(([, picture]) => picture)];
}

/** A picture's name changes on its way from the author's folder to its address on the server. */
export function renamePictures(question: AuthoredQuestion, rename: (picture: string) => string): AuthoredQuestion {
  const options = optionPictures(question).map(([option, picture]) => [option, rename(picture)]);
  return {
    ...question,
    ...(question.image && { image: rename(question.image) }),
    ...(options.length > 0 && { optionImages: Object.fromEntries(options) }),
  };
}
