import type { DrinkStop } from '@topoff/core/plan/drinkStops';
import type { Slot } from '@topoff/core/schemas/catalog';

/** What people eat when they don't follow the suggestion, by catalog id. */
export const EVERYDAY_PLATES: Record<Slot, string[][]> = {
  breakfast: [
    ['honey-oat-cereal', 'milk', 'banana'],
    ['bagel', 'cream-cheese', 'strawberries'],
    ['scrambled-eggs', 'wheat-bread', 'orange'],
    ['waffles', 'syrup', 'fruit-greek-yogurt'],
    ['plain-oatmeal', 'almond-butter', 'banana', 'soymilk'],
  ],
  lunch: [
    ['school-cheese-pizza', 'carrots', 'apple', 'choc-milk'],
    ['turkey-sandwich', 'pretzels', 'grapes'],
    ['chicken-quesadilla', 'mexican-rice', 'clementines'],
    ['falafel', 'pita', 'hummus', 'tabbouleh'],
    ['avocado-roll', 'edamame', 'mango'],
  ],
  snack: [['banana', 'pretzels'], ['fruit-cereal-bar'], ['apple', 'graham-crackers'], ['dates']],
  dinner: [
    ['spaghetti-with-meat-sauce', 'garlic-bread', 'salad'],
    ['rotisserie-chicken', 'mashed-potatoes', 'green-beans', 'dinner-roll'],
    ['cheese-pizza', 'salad', 'vanilla-ice-cream'],
    ['soft-chicken-taco', 'mexican-rice', 'guacamole'],
    ['rice-and-beans', 'fried-plantain', 'avocado'],
  ],
  recovery: [
    ['choc-milk', 'banana'],
    ['fruit-greek-yogurt'],
    ['cheese-stick', 'grapes'],
    ['soymilk', 'banana'],
  ],
};

/** What they sometimes drink in place of water. */
export const EVERYDAY_DRINKS: Record<DrinkStop['occasion'], string[]> = {
  meal: ['milk-1', 'orange-juice', 'soy-milk'],
  between: ['sparkling-water', 'herbal-tea', 'green-tea'],
  before_workout: [],
  during_workout: ['sports-drink', 'electrolyte-drink'],
  after_workout: ['coconut-water'],
};
