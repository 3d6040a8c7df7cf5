import { InvalidArgumentError, Option } from "commander";
import iconv from "iconv-lite";

export interface EncodingOptions {
  encoding?: string;
}

export function encodingOption(): Option {
  const about = "of text files that are not Unicode or Western European, such as windows-1250 or shift_jis";
  return new Option("--encoding <name>", about).argParser((name) => {
    if (iconv.encodingExists(name)) return name;
    throw new InvalidArgumentError("Expected a name such as windows-1250, macintosh, shift_jis or gbk.");
  });
}
