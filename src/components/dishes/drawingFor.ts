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
  [
    /oatmeal|\boats|porridge|grits|muesli|pudding|congee|cream of wheat|(açaí|berry) bowl/,
    MEALS.porridge,
  ],
  [
    /soup|stew|chili(?! dog)|curry|\bdal\b|rajma|tikka|chowder|broth|gumbo|minestrone|pozole|paneer/,
    MEALS.stew,
  ],
  [/noodle|ramen|pad thai|lo mein|\bpho\b/, MEALS.noodles],
  [/bowl|stir-fry|bibimbap|risotto|paella|jambalaya|arroz/, MEALS.rice],
  [/taco|fajita|quesadilla|pita(?! pizza| chips)/, MEALS.taco],
  [/burrito|wrap|roll-up|enchilada|gyro|taquito|chimichanga|tamale|dosa|summer roll/, MEALS.wrap],
  [/burger|big mac|whopper|sloppy joe/, MEALS.burger],
  [/sandwich|\bsub\b|banh mi|melt|grilled cheese|lunch box|ham.*muffin/, MEALS.sandwich],
  [/omelet/, MEALS.egg],
  [/pizza/, MEALS.pizza],
  [/salad/, MEALS.salad],
  [
    /pasta|spaghetti|bolognese|lasagna|tortellini|gnocchi|ravioli|fettuccine|macaroni|^mac\b/,
    MEALS.noodles,
  ],
  [/bagel/, SNACKS.bagel],
  [/toast\b|bread|sourdough|english muffin/, SNACKS.toast],
  [/pancake|waffle|crepe/, MEALS.pancakes],
  [/\brice\b(?! cake| treat| square| c[er])|couscous|quinoa|gallo pinto/, MEALS.rice],
];

/** Otherwise, the food that is named first. */
const FOODS: Rule[] = [
  [/yogurt|cottage cheese|\bjar\b/, SNACKS.yogurt],
  [/cereal|flakes|shredded wheat|squares|raisin bran|granola/, MEALS.porridge],
  [/\beggs?\b|huevos|shakshuka/, MEALS.egg],
  [/salmon|\bcod\b|fish\b(?!-)|tilapia|tuna|sardine/, MEALS.fish],
  [/chicken|turkey|steak|beef|pork|lamb|\bham\b|meatloaf|meatball|ribs|brisket|wings/, MEALS.roast],
  [/tofu/, MEALS.rice],
  [/lentil|\bbeans?\b|chickpea|keema|picadillo/, MEALS.stew],
  [/potato(?! chips)|fries|hash browns|tots/, MEALS.potato],
  [/cracker|rice cake|rice treat|cookie|chips|saltine|wafer|nachos/, SNACKS.crackers],
  [/pretzel/, SNACKS.pretzel],
  [
    /nuts|almonds|cashews|seeds|raisins|dates|popcorn|(kettle|caramel) corn|pistachios|pecans|prunes|figs|olives|\bmix\b/,
    SNACKS.nibbles,
  ],
  [/cheese\b|cheddar|mozzarella|feta|^parmesan|provolone|monterey|queso/, SNACKS.cheese],
  [
    /(cup|cheese)cake|(chocolate|pound|food|leches|funnel|carrot) cake|muffin|brownie|ice cream|sundae|sorbet|sherbet|soft serve/,
    SNACKS.sweet,
  ],
  [/donut|cinnamon roll|danish/, SNACKS.bagel],
  [/dinner roll|biscuit|scone|focaccia|naan|roti\b|paratha/, SNACKS.toast],
  [/tortillas?$/, MEALS.wrap],
  [/chocolate$|snickers|kit kat|twix|milky way/, SNACKS.bar],
  [
    /broccoli|spinach|kale|green beans|vegetables|carrots|peas\b|lettuce|cucumber|celery|zucchini|cauliflower|asparagus|sprouts|cabbage|bok choy|greens|okra|edamame/,
    SNACKS.vegetables,
  ],
  [/banana|plantain/, SNACKS.banana],
  [/\bapple/, SNACKS.apple],
  [
    /orange(?! chicken)|clementine|mango|peach|apricot|nectarine|grapefruit|mandarin|persimmon/,
    SNACKS.orange,
  ],
  [/grapes|berries|cherries/, SNACKS.berries],
  [/melon|cantaloupe|honeydew/, SNACKS.melon],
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
