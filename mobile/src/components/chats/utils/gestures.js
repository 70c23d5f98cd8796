export const menuGestures = (open) => ({ onLongPress: open, delayLongPress: 300 });

// On a phone, Return starts a new line and the button sends.
export const composerKeys = () => ({});
