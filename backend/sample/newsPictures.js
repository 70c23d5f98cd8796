import sharp from 'sharp';
import { seededRandom } from './random.js';

const [WIDTH, HEIGHT] = [1200, 675];

const times = (length, draw) => Array.from({ length }, (_, index) => draw(index)).join('');
const path = (d, fill, opacity = 1) => `<path d="${d}" fill="${fill}" opacity="${opacity}"/>`;
const line = (d, stroke, width) =>
  `<path d="${d}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
const disc = (x, y, r, fill, opacity = 1) =>
  `<circle cx="${x}" cy="${y}" r="${r}" fill="${fill}" opacity="${opacity}"/>`;
const placed = (x, y, scale, shapes) =>
  `<g transform="translate(${x} ${y}) scale(${scale})">${shapes}</g>`;
const glow = (x, y, r, fill) => times(4, (ring) => disc(x, y, r * (1 + ring * 0.3), fill, 0.16));
const ridge = (outline, fill) => path(`${outline}V${HEIGHT}H0Z`, fill);
const heart = (fill) => path('M0 34C-62-6-30-52 0-20C30-52 62-6 0 34Z', fill);

const stars = (random) =>
  times(70, () =>
    disc(random.between(0, WIDTH), random.between(0, 380), random.between(1, 3), '#fff', 0.6),
  );

const couple = (fill) =>
  disc(-21, -112, 14, fill) +
  path('M-40-84Q-21-104-2-84L-6 0H-17L-21-38L-25 0H-36Z', fill) +
  disc(19, -101, 13, fill) +
  path('M7-78Q19-94 31-78L41-30H30L28 0H11L9-30H-1Z', fill);

const lantern =
  glow(0, 0, 52, '#ffb347') +
  path('M-42-26Q-44-60 0-60Q44-60 42-26L26 48H-26Z', '#ff9a4d') +
  path('M-24-26Q-24-58 0-60Q24-58 24-26L15 48H-15Z', '#ffd27d') +
  '<ellipse cy="48" rx="26" ry="7" fill="#fff6d6"/>';

const cup = (fill) =>
  line('M82 26C150 16 140 104 66 100', fill, 18) +
  '<ellipse cy="146" rx="136" ry="20" fill="#fff"/>' +
  path('M-92 0H92C92 96 58 142 0 142S-92 96-92 0Z', fill) +
  '<ellipse rx="92" ry="20" fill="#fff"/><ellipse rx="80" ry="14" fill="#7a4a32"/>' +
  times(2, (wisp) => line(`M${wisp * 44 - 22}-44c-24-30 24-44 0-78`, '#fff', 8));

const tower = (fill) =>
  path('M-42 0L-30-110H30L42 0Z', fill) +
  times(8, (tier) => path(`M-24 ${-108 - tier * 34}l-8-36h64l-8 36Z`, fill)) +
  path('M-15-380v-34h11l4-62 4 62h11v34Z', fill);

function block(random, x, fill) {
  const top = random.between(390, 520);
  const lit = times(8, (index) =>
    random.chance(0.5)
      ? path(`M${x + 14 + (index % 2) * 28} ${top + 20 + (index >> 1) * 32}h12v14h-12Z`, '#ffe3a3')
      : '',
  );
  return path(`M${x} ${top}h68V${HEIGHT}h-68Z`, fill) + lit;
}

const PICTURES = {
  lanterns: {
    sky: ['#1d1650', '#7a4fb5'],
    draw: (random) =>
      stars(random) +
      times(16, (index) =>
        placed(40 + index * 75, random.between(50, 380), random.between(14, 36) / 100, lantern),
      ) +
      placed(300, 210, 1.05, lantern) +
      placed(860, 170, 1.35, lantern) +
      ridge('M0 470Q200 380 420 470T860 450T1200 440', '#3a2a7a') +
      ridge('M0 580Q600 420 1200 580', '#1b1446') +
      placed(600, 505, 1.25, couple('#1b1446')),
  },
  hike: {
    sky: ['#ffc9b5', '#fff1d0'],
    draw: () =>
      glow(400, 270, 100, '#ff9d7a') +
      disc(400, 270, 92, '#fff8e6') +
      ridge('M0 380L150 270L290 370L470 300L640 370L860 190L1040 330L1200 260', '#cdb2ee') +
      ridge('M0 400Q160 330 340 420T720 410T1200 380', '#9d86e8') +
      ridge('M0 520Q260 440 520 500T1200 470', '#6c5ce7') +
      ridge('M0 660Q480 620 720 450Q830 385 940 440T1200 540', '#372a8c') +
      placed(845, 422, 1.2, couple('#372a8c')) +
      times(3, (bird) =>
        line(`M${590 + bird * 56} ${150 - (bird % 2) * 36}q14-14 24 2q10-16 24-2`, '#7a5aa8', 4),
      ),
  },
  coffee: {
    sky: ['#ffdfe6', '#ffc9b8'],
    draw: () =>
      glow(600, 250, 170, '#fff') +
      ridge('M0 440H1200', '#e9a583') +
      placed(400, 320, '-1 1', cup('#6c5ce7')) +
      placed(800, 320, 1, cup('#e84393')) +
      placed(600, 200, 1.5, heart('#e84393')) +
      placed(690, 110, 0.55, heart('#fff')) +
      placed(515, 120, 0.4, heart('#6c5ce7')),
  },
  shield: {
    sky: ['#5849c2', '#9d8cf5'],
    draw: (random) =>
      glow(600, 280, 210, '#fff') +
      times(10, (index) =>
        placed(
          (index < 5 ? 80 : 540) + index * 64,
          random.between(70, 460),
          random.between(30, 70) / 100,
          heart(index % 2 ? '#ffc2de' : '#d9d1ff'),
        ),
      ) +
      path(
        'M600 100Q670 150 750 150V290Q750 410 600 470Q450 410 450 290V150Q530 150 600 100Z',
        '#fff',
      ) +
      placed(600, 285, 2.7, heart('#e84393')) +
      line('M562 283l28 28 50-54', '#fff', 16),
  },
  skyline: {
    sky: ['#6b5bd6', '#ffb9a0'],
    draw: (random) =>
      disc(330, 330, 110, '#ffe9c4', 0.9) +
      ridge('M0 420Q180 330 400 410T820 380T1200 400', '#9a78cf') +
      placed(780, 560, 1.05, tower('#33277f')) +
      times(17, (index) => block(random, index * 72 - 8, index % 2 ? '#43349c' : '#2a2068')),
  },
};

/** A JPEG for a sample announcement: lanterns, hike, coffee, shield or skyline. */
export function drawNewsPicture(name) {
  const { sky, draw } = PICTURES[name];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.75">
      <stop stop-color="${sky[0]}"/><stop offset="1" stop-color="${sky[1]}"/>
    </linearGradient>
    ${ridge(`M0 0H${WIDTH}`, 'url(#sky)')}${draw(seededRandom(7))}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer();
}
