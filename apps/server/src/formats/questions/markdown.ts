import escapeHtml from "escape-html";

const FENCE = /^```.*\n?/m;
const PICTURE_BOLD_OR_CODE =
  /!\[([^[\]"]*)\]\(([^()[\]\s"]+)\)|(?<![\w*])\*\*([^*\s][^*\n]*)\*\*(?![\w*])|`([^`\n]+)`/g;

/** Only the marks that would read as noise. A whole Markdown parser would turn 2*3*4 into 234. */
export function markdownAsHtml(source: string): string {
  const parts = source.split(FENCE);
  return parts.map((part, index) => (index % 2 === 0 ? inline(part) : `<pre>${escapeHtml(part)}</pre>`)).join("");
}

function inline(text: string): string {
  return text.replace(PICTURE_BOLD_OR_CODE, (_, description: string, address?: string, bold?: string, code = "") => {
    if (address) return `<img alt="${description}" src="${address}">`;
    if (bold) return inline(bold);
    return /[<&]/.test(code) ? escapeHtml(code) : code;
  });
}
