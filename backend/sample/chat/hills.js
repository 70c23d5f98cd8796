import sharp from 'sharp';

const HILLS = `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720">
  <linearGradient id="sky" x2="0" y2="1">
    <stop stop-color="#7a6fd0"/><stop offset=".45" stop-color="#f59fa8"/><stop offset=".7" stop-color="#ffd9a0"/>
  </linearGradient>
  <rect width="960" height="720" fill="url(#sky)"/>
  <circle cx="660" cy="400" r="70" fill="#fff4d6"/>
  <path d="M0 450Q140 330 300 420T600 440T960 390V720H0Z" fill="#9a78b5"/>
  <path d="M0 520Q220 440 420 520T960 480V720H0Z" fill="#5f5294"/>
  <path d="M0 590Q260 660 520 600T960 620V720H0Z" fill="#2f2d5c"/>
</svg>`;

export const drawHills = () => sharp(Buffer.from(HILLS)).jpeg().toBuffer();
