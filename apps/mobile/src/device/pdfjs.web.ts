// Loaded when the first PDF opens. With its worker imported like this, pdf.js needs no file at a known address.
import "pdfjs-dist/legacy/build/pdf.worker.mjs";

export { getDocument, VerbosityLevel } from "pdfjs-dist/legacy/build/pdf.mjs";
