import type { Drawing } from './drawing';
import { bottle, can, glass, mug, withStraw } from './drinks';
import { MEALS } from './meals';
import { SNACKS } from './snacks';

type Rule = [words: RegExp, drawing: Drawing];

/** What a thing is served as. The first rule that fits wins. */
const FORMS: Rule[] = [
  [/\bwater$/, glass('ice')],
  [/(sports|electrolyte) drink/, bottle('blue')],
  [/\bcola$|root beer/, can('red')],
  [/soda$|ginger ale|energy drink/, can('herb')],
  [/(iced|frozen) (tea|coffee)|chocolate.*shake/, withStraw('crust')],
  [/\btea$/, mug('dough')],
  [/coffee$|latte$|hot chocolate/, mug('cocoa')],
  [/(mango|orange|banana).*(smoothie|shake|lassi)|lemonade/, withStraw('yellow')],
  [/smoothie|shake$/, withStraw('pink')],
  [/(grape|açaí) juice/, glass('plum')],
  [/cranberry juice|punch/, glass('red')],
  [/apple juice/, glass('yellow')],
  [/juice/, glass('orange')],
  [/^chocolate (soy )?milk/, glass('crust')],
  [/strawberry milk/, glass('pink')],
  [/^[^,]*milk$|kefir|horchata/, glass('white')],

  [/\bbars?\b/, SNACKS.bar],
  [/oatmeal|\boats|porridge|grits|muesli|pudding|(açaí|berry) bowl/, MEALS.porridge],
  [/soup|stew|chili(?! dog)|curry|\bdal\b|rajma|tikka|chowder/, MEALS.stew],
  [/noodle|ramen|pad thai|lo mein/, MEALS.noodles],
  [/bowl|stir-fry|bibimbap|risotto/, MEALS.rice],
  [/taco|fajita|quesadilla|pita(?! pizza| chips)/, MEALS.taco],
  [/burrito|wrap|roll-up|enchilada/, MEALS.wrap],
  [/burger/, MEALS.burger],
  [/sandwich|\bsub\b|banh mi|melt|grilled cheese|lunch box|ham.*muffin/, MEALS.sandwich],
  [/omelet/, MEALS.egg],
  [/pizza/, MEALS.pizza],
  [/salad/, MEALS.salad],
  [/pasta|spaghetti|bolognese|lasagna|tortellini|gnocchi|ravioli|^mac/, MEALS.noodles],
  [/bagel/, SNACKS.bagel],
  [/toast\b|bread|sourdough|english muffin/, SNACKS.toast],
  [/pancake|waffle|crepe/, MEALS.pancakes],
  [/\brice\b(?! cake| treat| square| c[er])|couscous|quinoa|gallo pinto/, MEALS.rice],
];

/** Otherwise, the food that is named first. */
const FOODS: Rule[] = [
  [/yogurt|cottage cheese|\bjar\b/, SNACKS.yogurt],
  [/cereal|flakes|squares|raisin bran|granola/, MEALS.porridge],
  [/\beggs?\b|huevos|shakshuka/, MEALS.egg],
  [/salmon|\bcod\b|fish\b(?!-)|tilapia|tuna|sardine/, MEALS.fish],
  [/chicken|turkey|steak|beef|pork|lamb/, MEALS.roast],
  [/tofu/, MEALS.rice],
  [/lentil|\bbeans?\b|chickpea|keema|picadillo/, MEALS.stew],
  [/potato(?! chips)/, MEALS.potato],
  [/cracker|rice cake|rice treat|cookie|chips/, SNACKS.crackers],
  [/pretzel/, SNACKS.pretzel],
  [/nuts|almonds|cashews|seeds|raisins|dates|popcorn|\bmix\b/, SNACKS.nibbles],
  [/cheese\b|cheddar|mozzarella/, SNACKS.cheese],
  [/cupcake|muffin|brownie|ice cream/, SNACKS.sweet],
  [/broccoli|spinach|kale|green beans|vegetables/, SNACKS.vegetables],
  [/banana|plantain/, SNACKS.banana],
  [/\bapple/, SNACKS.apple],
  [/orange|clementine|mango|peach|apricot/, SNACKS.orange],
  [/grapes|berries/, SNACKS.berries],
  [/watermelon/, SNACKS.melon],
  [/milk\b(?! chocolate)/, glass('white')],
];

/** Goes by the name alone, so that a club's own meals and old logs have pictures too. */
export function drawingFor(name: string): Drawing {
  const dish = name.toLowerCase().replace(/ with .*/, '');
  const fits = ([words]: Rule) => words.test(dish);
  const rule =
    FORMS.find(fits) ?? FOODS.filter(fits).sort(([a], [b]) => dish.search(a) - dish.search(b))[0];
  return rule?.[1] ?? MEALS.placeSetting;
}
