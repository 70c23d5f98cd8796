import { createAvatar } from '@dicebear/core';
import * as lorelei from '@dicebear/lorelei';
import sharp from 'sharp';

const named = (prefix, numbers) =>
  numbers.map((number) => prefix + String(number).padStart(2, '0'));
const variants = (...numbers) => named('variant', numbers);

const LOOKS = {
  female: {
    hair: variants(13, 14, 15, 16, 19, 21, 23, 24, 31, 32, 33, 35, 40, 41, 42, 48),
    head: variants(3, 4),
    eyes: variants(2, 4, 10, 11, 21, 23),
    eyebrows: variants(2, 5, 7),
    mouth: named('happy', [1, 2, 3, 5, 13]),
    beardProbability: 0,
    earringsProbability: 40,
  },
  male: {
    hair: variants(1, 2, 3, 4, 6, 7, 8, 9, 11, 12, 22, 39, 43, 47),
    head: variants(1, 2, 3),
    eyes: variants(4, 6, 12, 14, 16, 20),
    eyebrows: variants(2, 9, 10),
    mouth: named('happy', [1, 2, 5, 6]),
    beardProbability: 8,
    earringsProbability: 0,
  },
};
const BACKGROUNDS = [
  'ffe3e3',
  'ffe8cc',
  'fff3bf',
  'd3f9d8',
  'c5f6fa',
  'd0ebff',
  'e5dbff',
  'fcd9ec',
];

const SHIRTS = ['#5c7cfa', '#f8f9fa', '#20c997', '#495057', '#ff8787', '#fcc419', '#9775fa'];

const shirt = (fill) =>
  `<path d="M130 990C160 880 270 860 345 815C400 890 520 905 590 845C680 875 790 890 820 990Z" fill="${fill}" stroke="#000" stroke-width="8" stroke-linejoin="round"/>`;

/** One face for each `seed`; each `pose` has another backdrop. Lorelei is CC0, by Lisa Wischofsky. */
export function drawPortrait({ seed, gender, pose }) {
  const svg = createAvatar(lorelei, {
    ...LOOKS[gender],
    seed: String(seed),
    size: 720,
    hairColor: ['1f1a17', '2c1b18', '4a312c', '5c3d2e'],
    skinColor: ['ffe5d0', 'fddcc2', 'f6d0b1'],
    hairAccessoriesProbability: 0,
    glasses: variants(1, 3, 4),
    glassesProbability: 18,
    backgroundColor: [BACKGROUNDS[(seed + pose * 3) % BACKGROUNDS.length]],
  }).toString();
  const dressed = svg.replace('</svg>', `${shirt(SHIRTS[(seed + pose) % SHIRTS.length])}</svg>`);
  return sharp(Buffer.from(dressed))
    .flop(pose % 2 === 1)
    .jpeg({ quality: 92 })
    .toBuffer();
}
