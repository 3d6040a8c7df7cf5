import { limits } from "../limits";

/** Why something was refused, in words for the learner. The device and the server give the same ones. */
export interface Refusal {
  code: string;
  message: string;
}

/** What Windows, macOS, Linux or a phone would run or install when it is opened. */
const EXECUTABLE_EXTENSIONS = new Set(
  [
    "exe com scr pif cpl dll sys msi msp msc msix appx bat cmd ps1 psm1 vb vbs vbe js jse wsf wsh hta lnk reg",
    "app dmg pkg command dylib macho sh bash zsh csh ksh run bin elf so deb rpm appimage",
    "apk aab xapk ipa jar class jnlp",
  ].flatMap((platform) => platform.split(" ")),
);

export function isExecutableExtension(extension: string): boolean {
  return EXECUTABLE_EXTENSIONS.has(extension.toLowerCase());
}

// Windows drops dots and spaces from the end of a name, so "setup.exe. " runs too.
function extensionOf(name: string): string {
  const [, ...endings] = name.split(".").map((part) => part.trim());
  return endings.filter(Boolean).at(-1) ?? "";
}

export function executableRefusal(name: string): Refusal {
  return { code: "executable_file", message: `“${name}” is a program or script, and those cannot be handed in.` };
}

function tooLargeRefusal(name: string): Refusal {
  return { code: "too_large", message: `“${name}” is larger than the limit of ${limits.uploadBytes / 2 ** 20} MB.` };
}

/** A size of null is one that the picker did not give, or that is not known yet. */
export function fileRefusal({ name, size }: { name: string; size: number | null }): Refusal | null {
  if (isExecutableExtension(extensionOf(name))) return executableRefusal(name);
  if (size === 0) return { code: "empty_file", message: `“${name}” is empty.` };
  return size !== null && size > limits.uploadBytes ? tooLargeRefusal(name) : null;
}

export function fileLimit(maxFiles: number): number {
  return Math.min(maxFiles, limits.filesInSubmission);
}

export function countRefusal(count: number, maxFiles: number): Refusal | null {
  const limit = fileLimit(maxFiles);
  if (count <= limit) return null;
  return {
    code: "too_many_files",
    message: `This assignment takes at most ${limit} ${limit === 1 ? "file" : "files"}.`,
  };
}
