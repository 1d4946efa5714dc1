/** Runs in the page. Returns a description of each defect in rendered text, also below the fold. */
export function findTextDefects(): string[] {
  const defects: string[] = [];
  const getCharacterBox = (node: Node, index: number) => {
    const range = document.createRange();
    range.setStart(node, index);
    range.setEnd(node, index + 1);
    // After a soft hyphen, the first rectangle is the hyphen on the previous line.
    return [...range.getClientRects()].at(-1);
  };
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (!node.parentElement?.checkVisibility()) continue;
    const text = node.textContent ?? '';
    if (/\{\{|^[a-z]+(_[a-z]+)+$|^[a-z]+\.[a-z]+[A-Z_][\w.]*$|\bundefined\b|\bNaN\b/.test(text)) {
      defects.push(`Raw key or value in text=${text}`);
    }
    // Parts of URLs and e-mail addresses may break anywhere.
    const words = text.matchAll(/(?<![\w/.])\p{L}{2,}(?![\w/@]|\.\w)/gu);
    const phoneNumbers = text.matchAll(
      /(?:\+27|\b0\d{2,3})(?:\s\d{2,4}){2,3}\b|\p{L}-\u2060?(?:112|10111)\b/gu,
    );
    for (const { 0: word, index } of [...words, ...phoneNumbers]) {
      const firstBox = getCharacterBox(node, index);
      const lastBox = getCharacterBox(node, index + word.length - 1);
      if (firstBox && lastBox && lastBox.top - firstBox.top > firstBox.height / 2) {
        defects.push(`Line break inside word=${word}`);
      }
    }
  }
  return defects;
}
