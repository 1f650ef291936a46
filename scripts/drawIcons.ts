import sharp from 'sharp';

import appConfig from '../app.config';

/** One bay of a pallet rack, from the front, in a 100 × 100 box. */
const MARK = `
  <path d="M6 0h9v93h6v7H0v-7h6zM85 0h9v93h6v7H79v-7h6z" />
  <path d="M10 36h80v8H10zM10 78h80v8H10z" />
  <rect x="21" y="8" width="26" height="24" rx="3" />
  <rect x="53" y="15" width="26" height="17" rx="3" />
  <rect x="21" y="55" width="26" height="19" rx="3" />
  <path d="M56 62l7 7 13-15" fill="none" stroke="white" stroke-width="7"
    stroke-linecap="round" stroke-linejoin="round" />`;

interface Icon {
  file: string;
  sizePx: number;
  /** The mark's share of the edge. Launchers crop adaptive and maskable icons. */
  scale: number;
  /** Without one the ground is transparent. */
  cornerRadius?: number;
}

const ICONS: Icon[] = [
  { file: 'assets/icon.png', sizePx: 1024, scale: 0.6, cornerRadius: 0 },
  { file: 'assets/adaptive-icon.png', sizePx: 1024, scale: 0.42 },
  { file: 'public/icons/192.png', sizePx: 192, scale: 0.64, cornerRadius: 22 },
  { file: 'public/icons/512.png', sizePx: 512, scale: 0.64, cornerRadius: 22 },
  { file: 'public/icons/maskable.png', sizePx: 512, scale: 0.54, cornerRadius: 0 },
  { file: 'public/icons/apple-touch.png', sizePx: 180, scale: 0.6, cornerRadius: 0 },
];

async function draw({ file, sizePx, scale, cornerRadius }: Icon): Promise<void> {
  const margin = 50 * (1 - scale);
  const ground = cornerRadius === undefined ? 'none' : appConfig.primaryColor;
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 100 100">
      <rect width="100" height="100" rx="${cornerRadius ?? 0}" fill="${ground}" />
      <g transform="translate(${margin} ${margin}) scale(${scale})" fill="white">${MARK}</g>
    </svg>`;
  await sharp(Buffer.from(svg.trim())).png({ compressionLevel: 9 }).toFile(file);
}

void Promise.all(ICONS.map(draw));
