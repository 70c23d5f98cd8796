import { searchForm } from '#rules/text.js';

const LEAD_IN = 14;

/** Splits a message around the first match of `q`, starting near enough for the match to show. */
export function excerptOf(text, q) {
  const characters = [...text];
  // A character's search form can be longer than it is: ㍿ is four.
  const forms = characters.map(searchForm);
  const owners = forms.flatMap((form, index) => Array(form.length).fill(index));
  const sought = searchForm(q);
  const at = forms.join('').indexOf(sought);
  const [start, end] = at < 0 ? [0, 0] : [owners[at], owners[at + sought.length - 1] + 1];
  const part = (from, to) => characters.slice(from, to).join('').replace(/\s+/g, ' ');
  return {
    before: start > LEAD_IN ? `…${part(start - LEAD_IN, start)}` : part(0, start),
    match: part(start, end),
    after: part(end),
  };
}
