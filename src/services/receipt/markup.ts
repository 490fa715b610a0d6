export interface Markup {
  source: string;
}

type MarkupValue = Markup | Markup[] | string | null | undefined | false;

/** A template tag that escapes every interpolated string. Nested Markup is inserted as it is. */
export function markup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { source: literals.map((literal, index) => literal + renderValue(values[index])).join('') };
}

function renderValue(value: MarkupValue): string {
  if (!value) return '';
  if (typeof value === 'string')
    return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  return Array.isArray(value) ? value.map(renderValue).join('') : value.source;
}
