/** Markup that `html` has built, in which all text is already escaped. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | Html[] | string | number | undefined;

function toMarkup(value: HtmlValue = ''): string {
  if (Array.isArray(value)) {
    return value.map(toMarkup).join('');
  }
  return typeof value === 'object'
    ? value.markup
    : String(value).replace(
        /[&<>"']/g,
        character => `&#${character.charCodeAt(0)};`,
      );
}

/** A template tag that escapes every value but the results of other `html` calls. */
export function html(
  strings: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return {
    markup: strings
      .map((text, index) => text + toMarkup(values[index]))
      .join(''),
  };
}
