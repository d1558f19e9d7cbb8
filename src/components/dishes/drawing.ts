import type { FoodColor } from '../../theme/foodColors';

export const CANVAS = 48;

/** An SVG path that is filled or, given a line width, stroked. */
export type Layer = readonly [color: FoodColor, path: string, lineWidth?: number];

/** The lowest layer first. */
export type Drawing = readonly Layer[];

export const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

export const dots = (radius: number, ...centers: [x: number, y: number][]) =>
  centers.map(([x, y]) => oval(x, y, radius)).join('');
