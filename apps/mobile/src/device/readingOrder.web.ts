import type { View } from "react-native";
import { afterPaint } from "./afterPaint";

const waiting = new WeakSet<Element>();

function sortRows(list: Element): void {
  const rows = ([...list.children] as HTMLElement[]).sort((a, b) => parseFloat(a.style.top) - parseFloat(b.style.top));
  const comesBefore = (a: Node, b: Node): boolean =>
    Boolean(a.compareDocumentPosition(b) & Node.DOCUMENT_POSITION_FOLLOWING);

  // A row that is moved loses the focus, so the others move around that one. Around the middle, the fewest move.
  const focused = rows.findIndex((row) => row.contains(document.activeElement));
  const still = focused >= 0 ? focused : Math.floor(rows.length / 2);
  rows.slice(still).reduce((above, row) => {
    if (!comesBefore(above, row)) above.after(row);
    return row;
  });
  rows.slice(0, still + 1).reduceRight((below, row) => {
    if (!comesBefore(row, below)) below.before(row);
    return row;
  });
}

/** The Tab key and screen readers follow the page's order, in which a recycled row keeps its old place. */
export function restoreReadingOrder(row: View): void {
  const list = (row as unknown as HTMLElement).parentElement;
  if (!list || waiting.has(list)) return;
  waiting.add(list);
  afterPaint(() => {
    waiting.delete(list);
    if (list.childElementCount > 1) sortRows(list);
  });
}
