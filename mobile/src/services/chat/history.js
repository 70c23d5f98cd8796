export const PAGE = 50;
export const WINDOW = 4 * PAGE;
// FlashList holds the reader's place only when its length changes, so a full window is cut below full.
const AFTER_CUT = WINDOW - PAGE;

/**
 * The messages held of one conversation, and the window of them that the screen draws. The window
 * slides as the reader pages, so no update costs more than WINDOW messages, however many are held.
 */
export function createHistory({ fetchRange, onStored }) {
  const held = new Map();
  let newest = 0;
  let from = 1;
  // Null while the window reaches the newest message and grows with it.
  let to = null;
  // Counts the times that the window jumped instead of sliding.
  let jumps = 0;

  function between(first, last) {
    const messages = [];
    for (let seq = first; seq <= last; seq++) if (held.has(seq)) messages.push(held.get(seq));
    return messages;
  }

  function store(message) {
    if (held.get(message.seq)?.revision > message.revision) return;
    held.set(message.seq, message);
    newest = Math.max(newest, message.seq);
    onStored(message);
  }

  /** Gives false if the window jumped meanwhile, so that the page is no longer wanted. */
  async function fill(first, last) {
    if (between(first, last).length > last - first) return true;
    const before = jumps;
    const messages = await fetchRange(first, last);
    if (jumps === before) messages.forEach(store);
    return jumps === before;
  }

  const startOfLast = (count) => Math.max(1, newest - count + 1);
  // Asked before fetching, so that a message which arrives meanwhile is not left outside the window.
  const endAt = (last) => (last >= newest ? null : last);

  function showLatest() {
    [from, to] = [startOfLast(PAGE), null];
    jumps += 1;
  }

  return {
    store,
    showLatest,
    at: (seq) => held.get(seq),
    newest: () => newest,
    latest: () => between(startOfLast(PAGE), newest),

    /** Starts again from the newest page. The window stays put if that page covers it. */
    replace(messages) {
      const wasShowing = held.size > 0;
      held.clear();
      newest = 0;
      messages.forEach(store);
      if (!wasShowing) from = startOfLast(PAGE);
      else if (to !== null || from !== startOfLast(PAGE)) showLatest();
    },

    /** Lets go of all but the newest page. */
    shrink() {
      showLatest();
      for (const seq of held.keys()) if (seq < from) held.delete(seq);
    },

    /** A full window drops its oldest messages, or stops growing if they are being read. */
    window(isFollowing) {
      if (to === null && newest - from >= WINDOW) {
        if (isFollowing) from = startOfLast(AFTER_CUT);
        else to = from + WINDOW - 1;
      }
      const messages = between(from, to ?? newest);
      return { messages, hasOlder: messages[0]?.seq > 1, hasNewer: to !== null, jumps };
    },

    async showOlder() {
      const first = Math.max(1, from - PAGE);
      if (!(await fill(first, from - 1))) return;
      from = first;
      if ((to ?? newest) - from >= WINDOW) to = from + AFTER_CUT - 1;
    },

    async showNewer() {
      if (to === null) return;
      const last = Math.min(newest, to + PAGE);
      const end = endAt(last);
      if (!(await fill(to + 1, last))) return;
      to = end;
      if (last - from >= WINDOW) from = last - AFTER_CUT + 1;
    },

    async showAround(seq) {
      if (held.has(seq) && seq >= from && seq <= (to ?? newest)) return;
      const first = Math.max(1, Math.min(seq, newest) - PAGE + 1);
      const last = Math.min(newest, first + 2 * PAGE - 1);
      const end = endAt(last);
      if (!(await fill(first, last))) return;
      [from, to] = [first, end];
      jumps += 1;
    },
  };
}
