const IME_KEY = 229;

export const menuGestures = (open) => ({
  onLongPress: open,
  onContextMenu(event) {
    event.preventDefault();
    open();
  },
});

/** Enter sends, unless it is choosing a Zhuyin candidate. Shift+Enter starts a new line. */
export const composerKeys = (send) => ({
  rows: 1,
  onKeyPress(event) {
    const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
    // Safari ends the composition before the key goes down, and tells only by the key's code.
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === IME_KEY) return;
    event.preventDefault();
    send();
  },
});
