const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function write(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(write).join('');
  return String(value ?? '').replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/** A template whose values are all text, except for other `html` templates. Read it from `.source`. */
export const html = (parts, ...values) =>
  new Markup(parts.map((part, index) => part + write(values[index])).join(''));
