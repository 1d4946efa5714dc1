const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

class Markup {
  constructor(readonly markup: string) {}
}

/** Only the `html` tag creates one, so a value of this type is always escaped. */
export type Html = Markup;

type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Markup) return value.markup;
  if (value === false || value === null || value === undefined) return '';
  if (typeof value === 'object') return value.map(renderValue).join('');
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/** Escapes every interpolated value that is not itself `Html`. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Markup(literals.map((literal, index) => literal + renderValue(values[index])).join(''));
}
