import type { Rectangle } from '@shared/rules/layout';

// Gestures call the worklets here on a device's UI thread. A worklet is not hoisted, so each one
// stands below those that it calls.

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Where the site's top left corner is on screen, and how many points a metre takes. */
export interface Camera extends Point {
  scale: number;
}

/** What bounds the camera: the view in points, and the site in metres. */
export interface Stage {
  view: Size;
  site: Size;
}

export const CLOSEST_SCALE = 80;
/** A few bays alone should not fill the screen. */
const CLOSEST_FIT = 52;
/** Leaves room for row labels. */
const FIT_MARGIN = 30;
/** With the margin, enough to keep fitted racks from under the zoom buttons. */
const BUTTONS_ROOM = 44;
const LEAST_HEIGHT_FOR_BUTTONS = 220;
/** How far the drawing reaches past each edge of the view, as a share of the view. */
const OVERSCAN = 0.25;

export function toScreen(camera: Camera, box: Rectangle): Rectangle {
  'worklet';
  return {
    x: camera.x + box.x * camera.scale,
    y: camera.y + box.y * camera.scale,
    width: box.width * camera.scale,
    height: box.height * camera.scale,
  };
}

export function distanceTo(box: Rectangle, { x, y }: Point): number {
  'worklet';
  return Math.hypot(
    Math.max(box.x - x, 0, x - box.x - box.width),
    Math.max(box.y - y, 0, y - box.y - box.height),
  );
}

/** The part of the screen that is drawn. Its size never depends on the zoom. */
export function sheetOf(view: Size): Rectangle {
  'worklet';
  const x = Math.round(view.width * OVERSCAN);
  const y = Math.round(view.height * OVERSCAN);
  return { x: -x, y: -y, width: view.width + 2 * x, height: view.height + 2 * y };
}

/** The zoom buttons take a short edge, and a small preview has none. */
export function buttonsEdge({ width, height }: Size): 'right' | 'bottom' | null {
  'worklet';
  if (height < LEAST_HEIGHT_FOR_BUTTONS) return null;
  return width > height ? 'right' : 'bottom';
}

export function fitCamera(view: Size, subject: Rectangle): Camera {
  'worklet';
  const edge = buttonsEdge(view);
  const margin = edge ? FIT_MARGIN : view.height / 12;
  const width = view.width - (edge === 'right' ? BUTTONS_ROOM : 0);
  const height = view.height - (edge === 'bottom' ? BUTTONS_ROOM : 0);
  const scale = Math.min(
    CLOSEST_FIT,
    (width - 2 * margin) / subject.width,
    (height - 2 * margin) / subject.height,
  );
  return {
    x: width / 2 - (subject.x + subject.width / 2) * scale,
    y: height / 2 - (subject.y + subject.height / 2) * scale,
    scale,
  };
}

/** Some of the site always stays in view. */
export function panned({ view, site }: Stage, camera: Camera, dx: number, dy: number): Camera {
  'worklet';
  const { scale } = camera;
  const limit = (offset: number, room: number, metres: number): number =>
    Math.min(room * 0.75, Math.max(room * 0.25 - metres * scale, offset));
  return {
    x: limit(camera.x + dx, view.width, site.width),
    y: limit(camera.y + dy, view.height, site.height),
    scale,
  };
}

/** What lies under `focus` stays there. */
export function zoomed(stage: Stage, camera: Camera, factor: number, focus: Point): Camera {
  'worklet';
  const farthest = fitCamera(stage.view, { x: 0, y: 0, ...stage.site }).scale * 0.8;
  const scale = Math.min(CLOSEST_SCALE, Math.max(farthest, camera.scale * factor));
  const growth = scale / camera.scale - 1;
  const moved = { x: camera.x, y: camera.y, scale };
  return panned(stage, moved, (camera.x - focus.x) * growth, (camera.y - focus.y) * growth);
}

/** Whether a sheet made for one camera would look blurred, or show its edge, under another. */
export function hasOutgrown({ view, site }: Stage, drawn: Camera, live: Camera): boolean {
  'worklet';
  const stretch = live.scale / drawn.scale;
  const sheet = toScreen(
    { x: live.x - drawn.x * stretch, y: live.y - drawn.y * stretch, scale: stretch },
    sheetOf(view),
  );
  return (
    stretch > 2.5 ||
    sheet.x > Math.max(0, live.x) ||
    sheet.y > Math.max(0, live.y) ||
    sheet.x + sheet.width < Math.min(view.width, live.x + site.width * live.scale) ||
    sheet.y + sheet.height < Math.min(view.height, live.y + site.height * live.scale)
  );
}

/** Where a moving camera is heading. A sheet drawn for there lasts about twice as long. */
export function anticipated({ width, height }: Size, drawn: Camera, live: Camera): Camera {
  'worklet';
  if (live.scale < drawn.scale) {
    return { x: (live.x + width / 2) / 2, y: (live.y + height / 2) / 2, scale: live.scale / 2 };
  }
  const lead = (moved: number, room: number): number => {
    const most = live.scale === drawn.scale ? room * OVERSCAN * 0.8 : 0;
    return Math.min(most, Math.max(-most, moved));
  };
  return {
    x: live.x + lead(live.x - drawn.x, width),
    y: live.y + lead(live.y - drawn.y, height),
    scale: live.scale,
  };
}
