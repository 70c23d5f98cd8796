import { createAvatar } from '@dicebear/core';
import * as lorelei from '@dicebear/lorelei';
import sharp from 'sharp';

const variants = (numbers) => numbers.map((number) => `variant${String(number).padStart(2, '0')}`);

const HAIR = {
  female: variants([13, 14, 15, 16, 18, 19, 21, 23, 24, 31, 32, 33, 35, 40, 41, 42, 48]),
  male: variants([1, 2, 3, 4, 6, 7, 8, 9, 11, 12, 22, 39, 43, 47]),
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
const SMILES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map(
  (number) => `happy${String(number).padStart(2, '0')}`,
);

/** One face for each `seed`; each `pose` gives it another backdrop and angle. Lorelei is CC0, by Lisa Wischofsky. */
export function drawPortrait({ seed, gender, pose }) {
  const svg = createAvatar(lorelei, {
    seed: String(seed),
    size: 720,
    flip: pose % 2 === 1,
    scale: 100 + pose * 8,
    translateY: 3,
    hair: HAIR[gender],
    hairColor: ['1f1a17', '2c1b18', '4a312c', '5c3d2e'],
    skinColor: ['ffe5d0', 'fddcc2', 'f6d0b1'],
    mouth: SMILES,
    beardProbability: gender === 'male' ? 8 : 0,
    earringsProbability: gender === 'female' ? 40 : 0,
    hairAccessoriesProbability: 0,
    glassesProbability: 22,
    backgroundColor: [BACKGROUNDS[(seed + pose * 3) % BACKGROUNDS.length]],
  }).toString();
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
