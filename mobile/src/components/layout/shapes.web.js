// A browser draws SVG without a library.
export const Svg = 'svg';
export const Path = 'path';
export const Rect = 'rect';
