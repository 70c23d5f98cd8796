import sharp from 'sharp';

const GAP = 16;
const BACKGROUND = 'lavender';

/** Joins shots of one size side by side, in a palette small enough for the README. */
export function writeStrip(files, { width, height }, target) {
  const step = width + GAP;
  const size = { width: files.length * step + GAP, height: height + 2 * GAP };
  return sharp({ create: { ...size, channels: 3, background: BACKGROUND } })
    .composite(files.map((input, index) => ({ input, left: GAP + index * step, top: GAP })))
    .png({ palette: true, dither: 0 })
    .toFile(target);
}
