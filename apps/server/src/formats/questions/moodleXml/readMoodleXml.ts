import { basename } from "node:path";
import type { AuthoredQuestion } from "@companion/core/quizzes/authoredQuestion";
import { UnreadableFile } from "../../unreadableFile";
import { textAlone, textAndPicture } from "../content";
import { type BankEntry, type Reading, Skipped } from "../reading";
import { readPoints } from "../readPoints";
import { xmlAnswers } from "./xmlAnswers";
import { xmlContent } from "./xmlContent";
import { child, childrenNamed, valueOf, type XmlElement, xmlQuestions } from "./xmlQuestions";

const UNCLOSED = {
  quiz: "The </quiz> is missing, so questions may be too. The file is cut short, or a <!-- is never closed",
  question: "Its </question> is missing. The file may be cut short",
  text: "A ]]> or </text> is missing, so one of its texts runs into the next",
};

export function* readMoodleXml(xml: string): Generator<BankEntry> {
  if (!/<(quiz|question)[\s>/]/.test(xml)) throw new UnreadableFile("This is not Moodle XML: it has no <quiz>.", 1);
  for (const { line, element, unclosed } of xmlQuestions(xml)) {
    if (element.attributes.type === "category") continue;
    const name = valueOf(child(element, "name")) || undefined;
    yield {
      line,
      label: name ?? valueOf(child(element, "questiontext")),
      read(reading) {
        if (unclosed) throw new Skipped(UNCLOSED[unclosed]);
        return { name, ...question(element, reading) };
      },
    };
  }
}

function question(element: XmlElement, reading: Reading): AuthoredQuestion {
  const content = xmlContent(child(element, "questiontext"), "auto");
  const answers = xmlAnswers(element, content.format, reading);
  const { text: prompt, image } = textAndPicture(content, reading);
  const separate = separatePicture(element, reading, Boolean(image));
  const feedback = textAlone(xmlContent(child(element, "generalfeedback"), content.format), reading) || undefined;
  if (childrenNamed(element, "hint").some(valueOf)) reading.note("Its hints are left out");
  const points = readPoints(valueOf(child(element, "defaultgrade")));
  return { prompt, image: image ?? separate, points, ...answers, feedback };
}

/** Moodle 1.9 kept a question's picture apart from its text. */
function separatePicture(element: XmlElement, reading: Reading, placeTaken: boolean): string | undefined {
  const path = valueOf(child(element, "image"));
  if (!path) return undefined;
  if (placeTaken) {
    reading.note(`Only one picture shows in one place, so "${path}" is left out`);
    return undefined;
  }
  const files = new Map([[basename(path), valueOf(child(element, "image_base64"))]]);
  return textAndPicture({ source: `<img src="${path}">`, format: "html", files }, reading).image;
}
