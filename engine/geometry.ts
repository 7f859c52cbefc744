import type { Size } from "../src/domain/documents/prepared";

export interface Point {
  x: number;
  y: number;
}

export interface Box extends Point, Size {}

/** A symbol's own top left, top right, bottom right and bottom left, however it lies. */
export type Corners = [Point, Point, Point, Point];

export function boxAround(points: Point[]): Box {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/** Where a PDF transformation matrix puts a rectangle that starts at the origin. */
export function placedBox([a = 1, b = 0, c = 0, d = 1, e = 0, f = 0]: number[], width = 1, height = 1): Box {
  const place = (x: number, y: number) => ({ x: a * x + c * y + e, y: b * x + d * y + f });
  return boxAround([place(0, 0), place(width, 0), place(0, height), place(width, height)]);
}

export const grow = ({ x, y, width, height }: Box, by: number): Box => ({
  x: x - by,
  y: y - by,
  width: width + 2 * by,
  height: height + 2 * by,
});

export const centreOf = ({ x, y, width, height }: Box): Point => ({ x: x + width / 2, y: y + height / 2 });

export const contains = (box: Box, { x, y }: Point): boolean =>
  x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;

export const longerSide = ({ width, height }: Size): number => Math.max(width, height);

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** The perspective mapping from the unit square onto four corners. */
export function perspectiveOnto([p0, p1, p2, p3]: Corners): (across: number, down: number) => Point {
  const right = { x: p1.x - p2.x, y: p1.y - p2.y };
  const bottom = { x: p3.x - p2.x, y: p3.y - p2.y };
  const skew = { x: p0.x - p1.x + p2.x - p3.x, y: p0.y - p1.y + p2.y - p3.y };
  const cross = (a: Point, b: Point) => a.x * b.y - a.y * b.x;
  // A linear code may be reported as a line, which has no perspective.
  const area = cross(right, bottom) || Number.POSITIVE_INFINITY;
  const [g, h] = [cross(skew, bottom) / area, cross(right, skew) / area];
  return (across, down) => {
    const toP0 = 1 - across - down;
    const toP1 = (1 + g) * across;
    const toP3 = (1 + h) * down;
    const depth = toP0 + toP1 + toP3;
    return {
      x: (p0.x * toP0 + p1.x * toP1 + p3.x * toP3) / depth,
      y: (p0.y * toP0 + p1.y * toP1 + p3.y * toP3) / depth,
    };
  };
}
