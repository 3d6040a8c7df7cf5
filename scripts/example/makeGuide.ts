import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { fonts } from "./fonts";

interface Guide {
  title: string;
  colour: string;
  pages: [heading: string, ...paragraphs: string[]][];
}

// About a phone's shape, so that a page reads without zooming.
const [WIDTH, HEIGHT, MARGIN] = [360, 580, 28];

export function makeGuide({ title, colour, pages }: Guide): Promise<Buffer> {
  const info = { Title: title, Author: "Alder & Finch", CreationDate: new Date("2027-01-04T09:00:00Z") };
  const pdf = new PDFDocument({ size: [WIDTH, HEIGHT], margin: MARGIN, autoFirstPage: false, lang: "en-GB", info });
  for (const [index, [heading, ...paragraphs]] of pages.entries()) {
    pdf.addPage().rect(0, 0, WIDTH, 112).fill(colour);
    pdf.font(fonts.regular).fontSize(11).fillColor("white").text(`${title} · ${index + 1} of ${pages.length}`);
    pdf.font(fonts.bold).fontSize(21).text(heading, MARGIN, 56);
    pdf.font(fonts.regular).fontSize(15).y = 136;
    for (const paragraph of paragraphs) {
      const isBullet = paragraph.startsWith("- ");
      if (isBullet) pdf.circle(MARGIN + 4, pdf.y + 11, 3).fill(colour);
      pdf.fillColor("#1c1e26").text(paragraph.replace(/^- /, ""), MARGIN + (isBullet ? 18 : 0), pdf.y, { lineGap: 1 });
      pdf.moveDown(0.6);
    }
  }
  pdf.end();
  return buffer(pdf);
}
