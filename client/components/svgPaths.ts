/** SVG path data. Each SVG element is a native view, so shapes of one colour share one `Path`. */
import type { Rectangle } from '@shared/rules/layout';

export function getRectanglePath({ x, y, width, height }: Rectangle): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

export function getRoundedRectanglePath(rectangle: Rectangle, radius: number): string {
  const innerWidth = rectangle.width - 2 * radius;
  const innerHeight = rectangle.height - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${rectangle.x + radius} ${rectangle.y}` +
    `h${innerWidth}${arc} ${radius} ${radius}` +
    `v${innerHeight}${arc} ${-radius} ${radius}` +
    `h${-innerWidth}${arc} ${-radius} ${-radius}` +
    `v${-innerHeight}${arc} ${radius} ${-radius}z`
  );
}

export function getCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0z`;
}
