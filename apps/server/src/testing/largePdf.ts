import { closeSync, openSync, writeSync } from "node:fs";

/** Writes blank pages whose streams are holes in the file, so that a PDF of gigabytes costs no time or disk. */
export function writeLargePdf(path: string, pages: number, bytesPerPage: number): void {
  const file = openSync(path, "w");
  const offsets: number[] = [];
  let position = 0;
  const write = (text: string): number => (position += writeSync(file, text, position));
  const startObject = (text: string): number => write(`${offsets.push(position)} 0 obj\n${text}\n`);
  const pageNumbers = Array.from({ length: pages }, (_, page) => 3 + 2 * page);

  write("%PDF-1.4\n");
  startObject("<</Type/Catalog/Pages 2 0 R>>\nendobj");
  startObject(`<</Type/Pages/Count ${pages}/Kids[${pageNumbers.map((page) => `${page} 0 R`).join(" ")}]>>\nendobj`);
  for (const page of pageNumbers) {
    startObject(`<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents ${page + 1} 0 R>>\nendobj`);
    startObject(`<</Length ${bytesPerPage}>>\nstream`);
    position += bytesPerPage;
    write("\nendstream\nendobj\n");
  }
  const table = offsets.map((offset) => `${String(offset).padStart(10, "0")} 00000 n \n`).join("");
  const size = offsets.length + 1;
  write(
    `xref\n0 ${size}\n0000000000 65535 f \n${table}trailer\n<</Size ${size}/Root 1 0 R>>\nstartxref\n${position}\n%%EOF\n`,
  );
  closeSync(file);
}
