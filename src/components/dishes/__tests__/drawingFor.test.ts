import { drawingFor } from '../drawingFor';
import { glass, withStraw } from '../drinks';
import { MEALS } from '../meals';
import { SNACKS } from '../snacks';

test.each([
  ['Egg and cheese bagel with orange', SNACKS.bagel],
  ['Chicken burrito bowl', MEALS.rice],
  ['Mango and banana smoothie', withStraw('yellow')],
  ['Banana and pretzels', SNACKS.banana],
  ['Rice cakes with applesauce', SNACKS.crackers],
  ['Corn flakes with milk', MEALS.porridge],
  ['Crispy tofu with sweet potato', MEALS.rice],
  ['Rice milk', glass('white')],
  ['Watermelon', SNACKS.melon],
  ['Eggplant parmesan', MEALS.placeSetting],
  ['Orange chicken', MEALS.roast],
  ["Grandma's special", MEALS.placeSetting],
])('%s gets the picture of its kind', (name, drawing) => {
  expect(drawingFor(name)).toEqual(drawing);
});
