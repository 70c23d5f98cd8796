/**
 * The screen at `path`, in which `:name` stands for one of the stage's or the tour's ids. With `steps`,
 * it is shown as they leave it: they get what controls.js gives, and the app is reloaded afterwards.
 */
export const shot = (path, name, steps) => ({
  path,
  name: [path, name].filter(Boolean).join(' ').replace(/\W+/g, '-'),
  steps,
});

/** A plain shot of each path in a list with spaces between. */
export const screens = (paths) =>
  paths
    .trim()
    .split(/\s+/)
    .map((path) => shot(path));
