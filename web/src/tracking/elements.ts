export function getElement<Type extends Element = HTMLElement>(id: string): Type {
  const element = document.querySelector<Type>(`#${id}`);
  if (!element) {
    throw new Error(`the page has no element with id=${id}`);
  }
  return element;
}

/** Hides the element when `text` is empty. Unchanged text is not rewritten, so it is announced once. */
export function setText(id: string, text: string): void {
  const element = getElement(id);
  element.hidden = text === '';
  if (element.textContent !== text) {
    element.textContent = text;
  }
}
