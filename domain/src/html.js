const ESCAPES = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

class Html {
  constructor(markup) {
    this.markup = markup;
  }

  toString() {
    return this.markup;
  }
}

function renderValue(value) {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  return String(value ?? "").replace(/[&<>"']/g, (character) => ESCAPES[character]);
}

/** A template tag that escapes each interpolated value, except the result of another html tag. */
export function html(strings, ...values) {
  return new Html(
    strings.reduce((markup, string, index) => markup + renderValue(values[index - 1]) + string),
  );
}
