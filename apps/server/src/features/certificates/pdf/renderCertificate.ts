import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import QRCode from "qrcode";
import { drawText } from "./drawText";

type Document = PDFKit.PDFDocument;

export interface CertificateText {
  heading: string;
  issuer: string;
  learnerName: string;
  courseTitle: string;
  /** In words, such as 6 January 2027. */
  date: string;
  signer: string | null;
  signerTitle: string | null;
  verifyCode: string;
  verifyUrl: string;
}

/** A4 on its side, in points. */
const page = { width: 841.89, height: 595.28 };
const PANEL_WIDTH = 210;
const colors = {
  blue: "#1e5dff",
  navy: "#172f6e",
  ink: "#1c1e26",
  muted: "#666d82",
  rule: "#c9cdd8",
  white: "#ffffff",
};

function drawSeal(document: Document, x: number, y: number): void {
  document.save().translate(x, y);
  document.path("M-30 30 L-42 92 L-21 82 L-7 100 L0 44 L7 100 L21 82 L42 92 L30 30 Z").fill("#80a4ff");
  for (let petal = 0; petal < 20; petal++) document.rotate(18).circle(0, 46, 9).fill(colors.white);
  document.circle(0, 0, 47).fill(colors.white).circle(0, 0, 38).lineWidth(1.5).stroke(colors.blue);
  document.path("M-17 1 L-5 13 L18 -13").lineWidth(7).lineCap("round").lineJoin("round").stroke(colors.blue);
  document.restore();
}

function drawQrCode(document: Document, url: string, left: number, top: number, side: number): void {
  const { modules } = QRCode.create(url);
  const quietCells = 4;
  const cell = side / (modules.size + 2 * quietCells);
  document.roundedRect(left, top, side, side, 8).fill(colors.white);
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      const [x, y] = [left + (quietCells + column) * cell, top + (quietCells + row) * cell];
      if (modules.get(row, column)) document.rect(x, y, cell, cell);
    }
  }
  document.fill(colors.ink).link(left, top, side, side, url);
}

function drawPanel(document: Document, { verifyUrl, verifyCode }: CertificateText): void {
  const x = PANEL_WIDTH / 2;
  const wash = document.linearGradient(0, 0, PANEL_WIDTH, page.height).stop(0, colors.blue).stop(1, colors.navy);
  document.rect(0, 0, PANEL_WIDTH, page.height).fill(wash);
  drawSeal(document, x, 130);
  drawQrCode(document, verifyUrl, x - 60, 376, 120);
  const caption = { x, width: 170, color: colors.white };
  drawText(document, "Scan to verify", { ...caption, y: 516, size: 10 });
  drawText(document, verifyCode, { ...caption, y: 534, size: 13, weight: "bold" });
}

function drawSignOff(document: Document, x: number, value: string, label: string): void {
  const width = 200;
  drawText(document, value, { x, y: 468, width, height: 34, size: 15, color: colors.ink, weight: "bold" });
  document.rect(x - width / 2, 488, width, 0.75).fill(colors.rule);
  drawText(document, label, { x, y: 504, width, height: 24, size: 11, color: colors.muted });
}

function drawBody(document: Document, text: CertificateText): void {
  const x = (PANEL_WIDTH + page.width) / 2;
  const muted = { x, width: 520, color: colors.muted };
  const strong = { ...muted, color: colors.ink, weight: "bold" } as const;
  drawText(document, text.issuer, { ...strong, y: 76, size: 15, color: colors.blue });
  drawText(document, text.heading, { ...strong, y: 122, height: 52, size: 30 });
  document.roundedRect(x - 28, 160, 56, 3, 1.5).fill(colors.blue);
  drawText(document, "This certifies that", { ...muted, y: 208, size: 13 });
  drawText(document, text.learnerName, { ...strong, y: 260, height: 72, size: 42, color: colors.navy });
  drawText(document, "has completed the course", { ...muted, y: 314, size: 13 });
  drawText(document, text.courseTitle, { ...strong, y: 360, height: 64, size: 23 });
  drawSignOff(document, text.signer ? x - 130 : x, text.date, "Date of completion");
  if (text.signer) drawSignOff(document, x + 130, text.signer, text.signerTitle ?? text.issuer);
  drawText(document, text.verifyUrl, { ...muted, y: 560, size: 9 });
}

export function renderCertificate(text: CertificateText): Promise<Buffer> {
  const info = { Title: `${text.heading}: ${text.courseTitle}`, Author: text.issuer };
  const document = new PDFDocument({ size: [page.width, page.height], margin: 0, info, displayTitle: true });
  drawBody(document, text);
  drawPanel(document, text);
  document.end();
  return buffer(document);
}
