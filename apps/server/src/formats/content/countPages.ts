import { readSync } from "node:fs";
import { open } from "node:fs/promises";
import type { WrappedPdfiumModule } from "@embedpdf/pdfium";
import { fileTypeFromFile } from "file-type";
import { UnreadableFile } from "../unreadableFile";

/** PDFium holds a length in 32 bits. A file of just 4 GB loses its last line end, which does no harm. */
const LONGEST = 2 ** 32 - 1;
const PASSWORD_ERROR = 4;

let loaded: Promise<WrappedPdfiumModule> | undefined;

async function loadPdfium(): Promise<WrappedPdfiumModule> {
  const library = await (await import("@embedpdf/pdfium")).init({});
  library.PDFiumExt_Init();
  return library;
}

/** PDFium asks for the parts that it needs, so the size of the file costs no memory. */
export async function countPages(path: string): Promise<number> {
  if ((await fileTypeFromFile(path))?.mime !== "application/pdf") {
    throw new UnreadableFile("Lessons of this type are shown as PDF. Export it as PDF.");
  }
  const library = await (loaded ??= loadPdfium());
  const file = await open(path);
  try {
    return pagesIn(library, file.fd, (await file.stat()).size);
  } finally {
    await file.close();
  }
}

function pagesIn(library: WrappedPdfiumModule, fd: number, size: number): number {
  const wasm = library.pdfium as typeof library.pdfium & { HEAPU8: Uint8Array };
  const readBlock = wasm.addFunction(
    (_: number, position: number, into: number, length: number) =>
      Number(readSync(fd, wasm.HEAPU8, into, length, position >>> 0) === length),
    "iiiii",
  );
  // An FPDF_FILEACCESS of 12 bytes, then room for a page's size.
  const access = wasm.wasmExports.malloc(20);
  wasm.setValue(access, Math.min(size, LONGEST), "i32");
  wasm.setValue(access + 4, readBlock, "i32");

  // The empty password opens a PDF that only restricts editing.
  const pdf = library.FPDF_LoadCustomDocument(access, "");
  try {
    if (!pdf && library.FPDF_GetLastError() === PASSWORD_ERROR) {
      throw new UnreadableFile("The PDF needs a password. Export it again without one.");
    }
    const pages = library.FPDF_GetPageCount(pdf);
    // The count is only what the file states, and a learner has to reach the last page.
    if (library.FPDF_GetPageSizeByIndexF(pdf, pages - 1, access + 12)) return pages;
    throw new UnreadableFile("The PDF is damaged, or cut short. Export it again.");
  } finally {
    library.FPDF_CloseDocument(pdf);
    wasm.wasmExports.free(access);
    wasm.removeFunction(readBlock);
  }
}
