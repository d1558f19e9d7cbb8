import type { FoodColor } from '../../theme/foodColors';
import { dots, oval, type Drawing } from './drawing';

export const glass = (drink: FoodColor): Drawing => [
  ['glass', 'M11 9H37L34 40Q33.7 43 31 43H17Q14.3 43 14 40Z'],
  [drink, 'M13.6 16Q19 14 24 16T34.4 16L32.2 39Q32 41 30 41H18Q16 41 15.8 39Z'],
  ['shine', 'M18.5 21L19.6 35', 2],
];

export const withStraw = (drink: FoodColor): Drawing => [
  ['white', 'M26 20L30 5L37 3.5', 2.5],
  ...glass(drink),
];

export const bottle = (drink: FoodColor): Drawing => [
  [drink, 'M20 9H28L33 16V41Q33 44 30 44H18Q15 44 15 41V16Z'],
  ['white', 'M20 4H28V9H20ZM15 21H33V36H15Z'],
  ['orange', 'M26 22.5L20 29.5H23.5L22 34.5L28 27.5H24.5Z'],
];

export const can = (paint: FoodColor): Drawing => [
  ['steel', 'M16 6H32L35 11V39L32 43H16L13 39V11Z'],
  [paint, 'M13 11H35V39H13Z'],
  ['white', oval(22, 29, 4) + dots(2.2, [28, 22], [22, 17])],
];

export const mug = (drink: FoodColor): Drawing => [
  ['shine', 'M17 12q-2.5 -2 0 -4t0 -4M26 12q-2.5 -2 0 -4t0 -4', 2],
  ['white', 'M34 24H36a5 5 0 0 1 0 11H33', 3.5],
  ['white', `M8 20V34Q8 42 16 42H27Q35 42 35 34V20Z${oval(21.5, 20, 13.5, 5)}`],
  [drink, oval(21.5, 20.3, 11, 3.4)],
];
