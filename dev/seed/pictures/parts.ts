/** Pieces of SVG for a picture that is 400 wide and 300 high. */
import { countTo } from '../warehouses';

const FLOOR_Y = 205;

const gradient = (id: string, direction: string, colours: string[]): string =>
  `<linearGradient id="${id}" ${direction}>${colours
    .map(
      (colour, index) => `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
    )
    .join('')}</linearGradient>`;
const ACROSS = 'x2="1" y2="0"';
const DOWN = 'x2="0" y2="1"';

export const PAINTS: string = [
  gradient('blue', ACROSS, ['#17498f', '#3b82d9', '#2a6cc2', '#1f58a6']),
  gradient('orange', DOWN, ['#ffa04d', '#f47a1c', '#e96a10', '#b94c06']),
  gradient('yellow', ACROSS, ['#c99400', '#ffd933', '#f7c600', '#b88600']),
  gradient('zinc', ACROSS, ['#8a939c', '#e4e9ed', '#b3bcc4', '#7c858e']),
  gradient('carton', DOWN, ['#d9b380', '#bb905a']),
  gradient('floor', DOWN, ['#868b90', '#c2c4c3']),
  '<filter id="far"><feGaussianBlur stdDeviation="3.5"/></filter>',
  '<filter id="soft"><feGaussianBlur stdDeviation="1.4"/></filter>',
].join('');

export function repeat(times: number, draw: (index: number) => string): string {
  return countTo(times)
    .map((number) => draw(number - 1))
    .join('');
}

export function box(x: number, y: number, width: number, height: number, fill: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="1.5" fill="${fill}"/>`;
}

export function line(path: string, colour: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function oval(x: number, y: number, rx: number, ry: number, fill: string): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

export function shape(path: string, fill: string): string {
  return `<path d="${path}Z" fill="${fill}"/>`;
}

export function moved(transform: string, ...content: string[]): string {
  return `<g transform="${transform}">${content.join('')}</g>`;
}

export function softened(...content: string[]): string {
  return `<g filter="url(#soft)">${content.join('')}</g>`;
}

/** How far a member is pushed aside at each point along it. */
type Bend = (along: number) => number;
const STRAIGHT: Bend = () => 0;

export function bump(at: number, reach: number, depth: number): Bend {
  return (along) => depth * Math.exp(-(((along - at) / reach) ** 2));
}

/** The outline between two edges, each given as a point for every step from `from` to `to`. */
function band(
  from: number,
  to: number,
  ...edges: [(at: number) => string, (at: number) => string]
) {
  const steps = countTo(81).map((step) => from + ((to - from) * (step - 1)) / 80);
  return `M${[...steps.map(edges[0]), ...steps.map(edges[1]).reverse()].join('L')}`;
}

/** The next aisle, out of focus. */
export function backdrop(shift: number): string {
  const loads = ['#a98755', '#c9ced3', '#8f7146', '#b79a6b', '#6f7f8c'];
  const stock = repeat(30, (index) =>
    box(
      (index % 10) * 62 - 92,
      Math.floor(index / 10) * 74 + 4,
      50,
      54,
      String(loads[(index * 7 + (index >> 2)) % 5]),
    ),
  );
  const beams = repeat(2, (index) => box(-120, 58 + index * 74, 640, 9, '#c4621c'));
  const frames = repeat(5, (index) => box(index * 124 - 103, -40, 10, FLOOR_Y + 42, '#27508c'));
  return `<g filter="url(#far)">
    ${box(-60, -60, 520, 420, '#2a313b')}${moved(`translate(${shift})`, stock, beams, frames)}
    ${box(-60, -60, 520, 420, '#1b222c66')}${box(-60, FLOOR_Y, 520, 160, 'url(#floor)')}
    ${line('M-60 296L460 284', '#e3bd2d', 9)}
  </g>`;
}

/** A slotted upright, 64 wide, that ends at `foot`. */
export function upright(x: number, foot = 360, bend: Bend = STRAIGHT): string {
  const edge = (offset: number) => (y: number) => `${x + offset + bend(y)} ${y}`;
  const slots = repeat(Math.floor((foot + 30) / 26), (index) => {
    const y = foot - 24 - index * 26;
    return repeat(2, (column) =>
      shape(`M${x - 19 + column * 27 + bend(y)} ${y}a5.5 5.5 0 1 1 11 0l-3 11h-5`, '#0c1626'),
    );
  });
  return [
    shape(band(-60, foot - 4, edge(30), edge(44)), '#123566'),
    shape(band(-60, foot, edge(-32), edge(32)), 'url(#blue)'),
    shape(band(-60, foot, edge(-2), edge(2)), '#0b2a5544'),
    shape(band(-60, foot, edge(-30), edge(-27)), '#ffffff44'),
    slots,
  ].join('');
}

/** A beam, 44 deep, from `left` to the right edge of the picture. */
export function beam(left: number, y: number, top: Bend = STRAIGHT, bottom: Bend = top): string {
  const edge = (offset: number, bend: Bend) => (x: number) => `${x} ${y + offset + bend(x)}`;
  return [
    shape(band(left, 460, edge(0, top), edge(44, bottom)), 'url(#orange)'),
    shape(band(left, 460, edge(3, top), edge(6, top)), '#ffffff55'),
    shape(band(left, 460, edge(39, bottom), edge(47, bottom)), '#8a3604'),
  ].join('');
}

/** A loaded pallet, 170 wide, whose bottom left corner is at the origin. */
export function pallet(): string {
  const cartons = repeat(4, (index) =>
    moved(
      `translate(${3 + (index % 2) * 83} ${-98 - Math.floor(index / 2) * 73})`,
      box(0, 0, 81, 71, 'url(#carton)'),
      box(35, 0, 11, 26, '#ecd9b0'),
      box(50, 42, 24, 18, '#f6f6f2'),
      repeat(6, (bar) => box(53 + bar * 3.2, 46, 1 + (bar % 2), 10, '#333')),
    ),
  );
  const blocks = repeat(3, (index) => box(index * 73, -21, 24, 16, '#94703f'));
  return cartons + blocks + box(0, -27, 170, 7, '#cfab72') + box(0, -6, 170, 6, '#bd975e');
}

export function bolt(x: number, y: number): string {
  return moved(
    `translate(${x} ${y})`,
    oval(0, 0, 14, 5, '#6b747d'),
    box(-4, -22, 8, 20, 'url(#zinc)'),
    box(-10, -11, 20, 11, 'url(#zinc)'),
  );
}

/** An upright on its baseplate, whose left corner is lifted by `curl`. It lacks the left anchor. */
export function footing(x: number, curl = 0): string {
  const left = `Q${x - 60} 250 ${x - 104} ${250 - curl}`;
  return [
    softened(oval(x, 248, 116, 15, '#00000066')),
    moved(
      'translate(0 7)',
      shape(`M${x + 100} 250H${x - 30}${left}v-8L${x - 30} 242H${x + 100}`, '#123566'),
    ),
    shape(
      `M${x + 100} 250H${x - 30}${left}L${x - 84} ${216 - curl}Q${x - 55} 216 ${x - 30} 216H${x + 82}`,
      '#3273c6',
    ),
    upright(x, 236),
    bolt(x + 68, 236),
  ].join('');
}

/** Paint scraped to bare steel. */
export function scrape(x: number, y: number): string {
  const marks = repeat(7, (index) => {
    const path = `M${x - 24 + ((index * 11) % 13)} ${y - 12 + index * 5}l${26 + ((index * 17) % 19)} -9`;
    return line(path, '#26303b', 4.5 - (index % 3)) + line(path, '#dfe5ea', 3.2 - (index % 3));
  });
  return softened(oval(x, y, 26, 20, '#00000040')) + marks;
}
