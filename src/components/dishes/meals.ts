import type { FoodColor } from '../../theme/foodColors';
import { dots, oval, type Drawing } from './drawing';

const bowl = (glaze: FoodColor): Drawing => [
  [glaze, 'M4 24H44C44 32 39 37 32 39V42H16V39C9 37 4 32 4 24Z'],
  ['shine', 'M10 30Q12 33.5 16 35', 2],
];

const filling: Drawing = [
  ['dough', 'M6 32H42V35Q42 39 38 39H10Q6 39 6 35Z'],
  ['red', 'M8 29.5H40', 5],
  ['yellow', 'M8 24H40V27H35L29 33L22 27H8Z'],
];

export const MEALS = {
  placeSetting: [
    ['white', oval(24, 24, 15)],
    ['steel', oval(24, 24, 10), 1],
    ['steel', 'M1 11V17a3 3 0 0 0 6 0V11M4 11V38M45.5 38V11Q41.5 15 42.5 25H45', 1.8],
  ],
  roast: [
    ['white', oval(24, 24, 21)],
    ['steel', oval(24, 24, 16.5), 0.8],
    ['crust', 'M13 18Q16 10 25 11T32 18Q30 23 22 23T13 18Z'],
    ['yellow', dots(4, [15, 28], [21, 29], [19, 34])],
    ['herb', dots(3.4, [33, 25], [30, 30], [34, 31], [28, 35])],
    ['cocoa', 'M19 15L18 19M24 14L22 20M28 16L27 19', 1.4],
  ],
  porridge: [
    ['steel', 'M32 19L41 7', 3.5],
    ['cream', 'M7 25Q10 14 24 14T41 25Z'],
    ['pink', dots(3.4, [16, 17], [28, 18])],
    ['plum', dots(2.8, [22, 13], [22, 20])],
    ...bowl('blue'),
  ],
  rice: [
    ['white', dots(6, [13, 21], [18, 15], [22, 21])],
    ['herb', dots(4.5, [34, 17], [38, 22])],
    ['crust', dots(4.6, [27, 15], [29, 22])],
    ['yellow', dots(1.6, [34, 22], [22, 20])],
    ...bowl('red'),
  ],
  noodles: [
    ['yellow', 'M7 25Q8 12 24 12T41 25Z'],
    ['dough', 'M12 25a7 7 0 0 1 14 0M16.5 25a2.5 2.5 0 0 1 5 0M27 19a6 6 0 0 1 9 6', 1.5],
    ['red', 'M15 14Q17 8 24 8T33 14Q31 18 27 16Q24 19 21 16Q17 18 15 14Z'],
    ['leaf', 'M24 10Q24 4 31 4Q31 10 24 10Z'],
    ...bowl('white'),
  ],
  stew: [
    ['shine', 'M16 14q-2.5 -2 0 -4t0 -4M24 13q-2.5 -2 0 -4t0 -4M32 14q-2.5 -2 0 -4t0 -4', 2],
    ...bowl('blue'),
    ['ice', oval(24, 24, 20, 6)],
    ['orange', oval(24, 24, 17, 4.2)],
    ['herb', dots(1.4, [16, 24], [24, 22.5], [31, 25])],
  ],
  salad: [
    ['herb', 'M9 25Q3 14 10 10Q19 12 20 25ZM26 25Q27 10 39 10Q44 17 39 25Z'],
    ['leaf', 'M15 25Q13 10 24 6Q35 10 33 25Z'],
    ['red', dots(3.8, [16, 21], [32, 21])],
    ['yellow', dots(2, [24, 16], [24, 22])],
    ...bowl('dough'),
  ],
  sandwich: [
    ...filling,
    ['dough', 'M6 22V17Q6 11 12 11H36Q42 11 42 17V22Z'],
    ['leaf', 'M6 23q3 -3 6 0t6 0t6 0t6 0t6 0t6 0', 3.5],
    ['cream', 'M15 17l3 -3M23 17l3 -3M31 17l3 -3', 1.6],
  ],
  burger: [
    ...filling,
    ['crust', 'M6 22Q6 7 24 7T42 22Z'],
    ['leaf', 'M6 23q3 -3 6 0t6 0t6 0t6 0t6 0t6 0', 3.5],
    ['cream', 'M16 15l1 -1M23 12h2M31 14l1 1M24 17h1', 1.6],
  ],
  wrap: [
    ['leaf', dots(5, [18, 12], [30, 12])],
    ['cocoa', dots(5, [24, 16])],
    ['red', dots(3.6, [24, 8])],
    ['cream', 'M12 13L24 19L36 13V36H12Z'],
    ['dough', 'M24 19.5L14 27', 1.4],
    ['steel', 'M11.5 31L36.5 26V37Q36.5 44 29 44H19Q11.5 44 11.5 37Z'],
  ],
  taco: [
    ['leaf', dots(5, [8, 27], [14, 17], [24, 13], [34, 17], [40, 27])],
    ['red', dots(3.2, [10, 21], [29, 14], [38, 21])],
    ['cocoa', dots(3.2, [19, 14])],
    ['yellow', 'M5 35a19 19 0 0 1 38 0Q43 38 40 38H8Q5 38 5 35Z'],
    ['dough', dots(1.2, [17, 29], [24, 24], [31, 30], [24, 33])],
  ],
  pizza: [
    ['yellow', 'M8 12Q24 4 40 12L24 44Z'],
    ['crust', 'M8 11Q24 3 40 11', 5.5],
    ['red', dots(3.2, [19, 17], [29, 20], [23, 29])],
  ],
  pancakes: [
    ['white', oval(24, 37, 21, 5.5)],
    ['dough', 'M11 33.5H37M11 26.5H37M11 19.5H37', 6.4],
    ['cocoa', 'M13 16H35Q36 21 31 21V27Q29 30 27 27V22H21V24Q19 26 17 24V21Q12 21 13 16Z'],
    ['pink', dots(3.2, [21, 13])],
    ['plum', dots(2.7, [27, 13.5])],
  ],
  egg: [
    ['white', 'M7 21Q7 8 20 8Q26 5 33 9T42 23Q44 34 34 38Q27 44 18 40Q4 37 7 21Z'],
    ['yellow', oval(25, 23, 8.5)],
    ['shine', 'M20.5 22Q21 19 24 18.5', 2],
  ],
  fish: [
    ['ice', 'M4 24Q16 6 34 21L44 14Q41 24 44 34L34 27Q16 42 4 24Z'],
    ['blue', 'M16 18Q20 24 16 30M23 20Q25 24 23 28', 1.6],
    ['cocoa', oval(11, 23, 1.5)],
  ],
  potato: [
    ['crust', oval(24, 27, 20, 13)],
    ['cream', 'M11 23Q14 13 24 14T37 23Q33 30 24 30T11 23Z'],
    ['herb', 'M19 21l2 1M25 18l2 -1M28 23l2 1M23 26h1', 1.8],
    ['cocoa', dots(0.9, [13, 32], [22, 36], [33, 33])],
  ],
} as const satisfies Record<string, Drawing>;
