import type { FoodColor } from '../../theme/foodColors';
import { dots, oval, type Drawing, type Layer } from './drawing';

const LEAF: Layer = ['leaf', 'M24 13Q24 4 34 4Q34 13 24 13Z'];

const roundFruit = (skin: FoodColor, outline: string): Drawing => [
  [skin, outline],
  ['shine', 'M13.5 25Q14 20 18 18.5', 2.2],
  LEAF,
];

export const SNACKS = {
  toast: [
    ['crust', 'M10 22C2 18 6 6 24 6S46 18 38 22V39Q38 42 35 42H13Q10 42 10 39Z'],
    ['cream', 'M13 20C6 17 11 9 24 9S42 17 35 20V39H13Z'],
    ['dough', 'M18 22L25 16M18 29L30 19M22 33L30 26', 2],
  ],
  bagel: [
    ['crust', oval(24, 25.5, 12.5, 11), 13],
    ['dough', oval(24, 23, 12.5, 11), 12],
    ['cream', 'M14 17l1 -1M23 11h2M32 15l1 1M37 23v1M31 32l1 -1M20 34h1M11 25v1', 1.6],
  ],
  yogurt: [
    ['steel', 'M29 18L38 5', 3.2],
    ['white', 'M11 20Q13 12 23 12T37 20L34 40Q33.5 43 31 43H17Q14.5 43 14 40Z'],
    ['blue', 'M9 19H39V22.5H9ZM12 27H36L34.5 37H13.5Z'],
    ['pink', dots(3.3, [20, 11], [24, 32])],
  ],
  crackers: [
    ['dough', oval(30, 19, 14)],
    ['cream', oval(19, 28, 15)],
    ['crust', dots(1.2, [19, 28], [13, 23], [21, 20], [27, 27], [22, 35], [13, 33])],
  ],
  pretzel: [
    ['crust', 'M14 37L28 20C33 6 46 14 41 27S12 40 7 27S15 6 20 20L34 37', 5],
    ['white', dots(0.8, [9, 17], [17, 15], [32, 14], [41, 21], [24, 36], [9, 30])],
  ],
  bar: [
    ['dough', 'M15 7Q15 4 18 4H30Q33 4 33 7V26H15Z'],
    ['cocoa', dots(1.4, [20, 9], [28, 11], [22, 16], [29, 18])],
    ['herb', 'M13 20L19 24L24 21L29 24L35 20V44H13Z'],
    ['white', 'M19 31H29M21 36H27', 2.2],
  ],
  nibbles: [
    ['dough', dots(4.2, [14, 23], [24, 16], [33, 23])],
    ['cocoa', dots(3.2, [18, 18], [30, 18], [24, 23])],
    ['leaf', 'M8 25H40Q39 39 24 39T8 25Z'],
  ],
  cheese: [
    ['yellow', 'M5 22L30 9Q40 12 43 22V38H5Z'],
    ['shine', 'M5 22L30 9Q40 12 43 22Z'],
    ['orange', dots(2.6, [13, 29], [25, 32], [35, 28])],
  ],
  sweet: [
    ['pink', 'M9 26Q6 18 14 17Q15 9 24 9T34 17Q42 18 39 26Z'],
    ['red', oval(24, 8, 3.5)],
    ['dough', 'M10 26H38L34 43H14Z'],
    ['crust', 'M18 29L19 40M24 29V40M30 29L29 40', 1.4],
  ],
  vegetables: [
    ['leaf', 'M18 24H30L28 42H20Z'],
    ['herb', dots(8, [13, 21], [24, 13], [35, 21], [24, 21])],
    ['leaf', dots(1.2, [12, 19], [22, 11], [27, 17], [36, 20])],
  ],
  banana: [
    ['yellow', 'M35 9Q46 24 33 36Q21 45 5 35V32Q20 33 27 25Q32 19 31 10Z'],
    ['dough', 'M13 36Q32 37 36 19', 1.4],
    ['cocoa', 'M33 9L32 5M5 33.5h0.5', 3.6],
  ],
  apple: roundFruit('red', 'M24 14C10 7 4 20 9 32S20 43 24 41C28 43 34 44 39 32S38 7 24 14Z'),
  orange: roundFruit('orange', oval(24, 27, 16)),
  berries: [
    LEAF,
    ['plum', dots(5.6, [13, 18], [24, 18], [35, 18], [18.5, 28], [29.5, 28], [24, 38])],
    ['shine', dots(1.2, [11, 16], [22, 16], [33, 16], [16.5, 26], [27.5, 26], [22, 36])],
  ],
  melon: [
    ['herb', 'M3 15a21 21 0 0 0 42 0Z'],
    ['red', 'M7 15a17 17 0 0 0 34 0Z'],
    ['cocoa', 'M16 20l-1 2M24 23v2M32 20l1 2', 2],
  ],
} as const satisfies Record<string, Drawing>;
