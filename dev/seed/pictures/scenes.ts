import {
  beam,
  bolt,
  box,
  bump,
  footing,
  line,
  moved,
  oval,
  pallet,
  repeat,
  scrape,
  shape,
  softened,
  upright,
} from './parts';

/** `harm` runs from 0, as good as new, to 1. */
type Draw = (harm: number) => string[];

const ifHarmed = (harm: number, ...marks: string[]): string => (harm > 0 ? marks.join('') : '');

const brace = (path: string): string =>
  line(path, '#5d666f', 19) + line(path, '#c3cbd2', 14) + line(path, '#98a2ab', 5);

const connector = (): string =>
  upright(140) +
  beam(186, 112) +
  box(146, 84, 44, 136, 'url(#orange)') +
  repeat(3, (index) => oval(163, 102 + index * 50, 7, 7, 'url(#zinc)')) +
  line('M190 114v42', '#c2560c', 6);

export const SCENES = {
  dentedUpright: (harm) => [
    upright(190, 360, bump(150, 36, harm * 38)),
    ifHarmed(harm, scrape(184 + harm * 36, 150)),
  ],
  scrapedUpright: (harm) => [upright(196), ifHarmed(harm, scrape(196, 128), scrape(198, 172))],
  rustyUpright: (harm) => [
    footing(200),
    bolt(134, 236),
    softened(
      repeat(Math.round(harm * 90), (index) => {
        const colour = ['#8a4318', '#b3622a', '#5e2c10'][index % 3];
        return oval(
          174 + ((index * index * 37) % 53),
          230 - index * 1.5,
          4 + (index % 5),
          4 + (index % 4),
          `${colour}dd`,
        );
      }),
    ),
  ],
  dentedBeam: (harm) => [
    repeat(2, (index) => moved(`translate(${18 + index * 194} 140)`, pallet())),
    beam(-60, 140, bump(200, 40, -harm * 4), bump(200, 24, -harm * 34)),
    ifHarmed(harm, moved('translate(60 48) scale(0.7)', scrape(200, 152))),
  ],
  saggingBeam: (harm) => [
    moved(`translate(22 ${140 + harm * 14}) rotate(${harm * 10})`, pallet()),
    moved(`translate(378 ${140 + harm * 14}) rotate(${harm * -10}) translate(-170)`, pallet()),
    beam(-60, 140, bump(200, 165, harm * 44)),
    ifHarmed(harm, line('M-60 186H460', '#ff2d2d', 1.5)),
  ],
  bentBrace: (harm) => [
    brace('M80 36H320M80 264H320'),
    brace(`M90 250L${200 + harm * 34} ${150 + harm * 44}L310 50`),
    upright(70),
    upright(322),
    ifHarmed(harm, line(`M${192 + harm * 34} ${143 + harm * 44}l14 13`, '#39414a', 3)),
  ],
  liftedBaseplate: (harm) => [footing(226, harm * 46), bolt(160, 236 - harm * 16)],
  looseAnchor: (harm) => [
    ifHarmed(harm, line('M170 250l-24 16l-30 -2l-22 16M146 266l6 18l-14 14', '#3d4247', 2.5)),
    footing(250),
    moved(
      `rotate(${harm * -20} 182 236)`,
      ifHarmed(
        harm,
        oval(182, 236, 10, 4, '#0c1626'),
        box(177, 236 - harm * 70, 10, harm * 70, 'url(#zinc)'),
      ),
      bolt(182, 236 - harm * 70),
    ),
  ],
  crackedConnector: (harm) => [
    connector(),
    ifHarmed(
      harm,
      shape('M188 108l16 2l-7 11l7 9l-9 10l3 9l-8 10l1 -12l-4 -9l5 -9l-6 -9', '#1a0f08'),
    ),
  ],
  missingLock: (harm) => [
    connector(),
    oval(174, 177, 8, 8, '#0c1626'),
    harm > 0
      ? line('M152 170c6 -24 46 -20 46 6s-44 30 -47 2l6 -16', '#fffbe0', 3)
      : line('M174 177h26v30', '#e4e9ed', 7),
  ],
  bentSpacer: (harm) => [
    brace(`M110 140L200 ${140 + harm * 60}L290 140`),
    upright(84),
    upright(312),
  ],
  struckGuard: (harm) => [
    footing(206),
    moved(
      `rotate(${harm * 17} 250 268)`,
      box(136, 260, 132, 10, '#a87b00'),
      box(152, 96, 100, 168, 'url(#yellow)'),
      repeat(3, (index) => shape(`M152 ${136 + index * 52}l100 -32v22l-100 32`, '#1c1f24')),
      ifHarmed(harm, scrape(190, 190)),
    ),
  ],
  tornNotice: (harm) => [
    upright(196),
    moved(
      `rotate(${harm * 36} 176 72)`,
      box(136, 62, 128, 166, '#f7f7f2'),
      box(136, 62, 128, 34, '#f7c600'),
      shape('M200 67l14 24h-28', '#1c1f24'),
      line('M156 108v104M208 108v104', '#1f58a6', 4),
      repeat(
        3,
        (index) =>
          line(`M156 ${132 + index * 34}h52`, '#e96a10', 4) +
          box(165, 112 + index * 34, 34, 17, '#bb905a') +
          box(220, 120 + index * 34, 32, 7, '#444'),
      ),
      ifHarmed(harm, line('M264 150l-30 16l-8 22l-30 14l-8 26', '#444', 2)),
    ),
  ],
} satisfies Record<string, Draw>;

export type Scene = keyof typeof SCENES;
