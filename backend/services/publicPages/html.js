const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** Template tag that escapes every value except the result of another `html` template. */
export function html(strings, ...values) {
  return new Markup(String.raw({ raw: strings }, ...values.map(serializeValue)));
}
