import { expect } from '@playwright/test';
import { getCatalog } from '@topoff/core/api/catalog';
import { assignMeals } from '@topoff/core/api/mealPlans';
import { editProfile } from '@topoff/core/api/profile';
import { addTeamWorkout } from '@topoff/core/api/teamWorkouts';
import { checkScreen } from './support/checkScreen';
import { enlargeText } from './support/largeText';
import { managedChild } from './support/links';
import type { Phone } from './support/Phone';
import { SMALL_PHONE_SIZE } from './support/sizes';
import { test, TODAY } from './support/test';
import { expectDay, expectGlasses, GLASS, journalOf, SWIM } from './support/today';

const ELEVEN = {
  birthDate: '2016-03-01',
  heightCm: 142,
  weightKg: 36,
  guardianEmail: 'mom@example.com',
};
/** 390×844, less the notch and the home bar. */
const SAFE_AREA = { width: 390, height: 844 - 47 - 34 };

const leadCard = (phone: Phone) => phone.page.getByTestId('lead-card');
const recap = (phone: Phone) => phone.page.getByTestId('recap');
/** Without the later meals, which the card holds unseen. */
const leadMeal = (phone: Phone) => phone.page.getByTestId('lead-meal');
const timeline = (phone: Phone) => phone.page.getByTestId('timeline');
const scrollTo = (phone: Phone, text: string) =>
  phone.text(text).evaluate(line => line.scrollIntoView());

async function logNext(phone: Phone, meal: string) {
  await expect(leadMeal(phone)).toContainText(`${meal} · `);
  await phone.tap('Log it');
  await expect(phone.control('button', new RegExp(`${meal} Logged`))).toBeVisible();
}

test('check 1: a rest day, where a glass and the suggested meal each take one tap', async ({
  api,
  openPhone,
  clock,
}) => {
  const maya = await api.athlete();
  const journal = journalOf(api, maya);
  const phone = await openPhone(maya, { viewport: SAFE_AREA });
  const energy = phone.control('progressbar', 'Energy');

  await expect(phone.text('Rest day plan')).toBeVisible();
  await expect(energy).toHaveAttribute('aria-valuetext', '0 of at least 1,877 kcal');
  await expect(phone.text('220 g')).toBeVisible();
  await expectGlasses(phone, 0);
  await expect(phone.control('button', GLASS)).toBeInViewport({ ratio: 1 });
  await checkScreen(phone.page, 'today-rest');

  expect(await phone.countTaps(() => phone.tap(GLASS))).toBe(1);
  await expectGlasses(phone, 1);
  await expect.poll(journal.waterMl).toEqual([250]);
  await phone.tap('Undo');
  await expectGlasses(phone, 0);
  await expect.poll(journal.waterMl).toEqual([]);

  const food = leadCard(phone).getByRole('heading');
  const suggested = await food.innerText();
  const place = await phone.control('button', 'Log it').boundingBox();
  expect(await phone.countTaps(() => logNext(phone, 'Breakfast'))).toBe(1);
  await expect(food).not.toHaveText(suggested);
  await expect(leadMeal(phone)).toHaveCSS('opacity', '1');
  await expect(leadMeal(phone).locator('+ div')).toHaveCSS('opacity', '0');
  expect(await phone.control('button', 'Log it').boundingBox()).toEqual(place);
  await expect.poll(async () => (await journal.day()).foodLogs[0]?.name).toBe(suggested);
  await expect(energy).not.toHaveAttribute('aria-valuenow', '0');
  await phone.tap('Undo');
  await expect(food).toHaveText(suggested);
  await expect(energy).toHaveAttribute('aria-valuenow', '0');

  await phone.tap('Swap');
  await phone.page.getByRole('dialog').getByRole('button', { name: /kcal/ }).first().click();
  await expect(food).not.toHaveText(suggested);

  for (const meal of ['Breakfast', 'Lunch', 'Refuel', 'Energy snack', 'Dinner'])
    await logNext(phone, meal);
  await expect(recap(phone).getByRole('heading')).toHaveText('Every meal logged');
  await expect(phone.text('Pack for tomorrow')).toBeHidden();
  await clock.set(`${TODAY}T19:00-05:00`);
  await expect(phone.text('Pack for tomorrow')).toBeVisible();
  await checkScreen(phone.page, 'today-evening');
  await journal.drink('water', 2000);
  await expect(recap(phone).getByRole('heading')).toHaveText('All topped off');
});

test('a training day says why each meal is where it is, and when to drink', async ({
  api,
  openPhone,
  clock,
}) => {
  const maya = await api.athlete('Maya', { units: 'imperial', bottlesMl: [500, 710, 946] });
  const coach = await api.account('coach');
  const team = await api.team(coach, 'Lakeside Seniors', [maya]);
  await api.call(coach, addTeamWorkout, {
    params: { id: team.id },
    body: { id: 'practice', ...SWIM },
  });
  await journalOf(api, maya).drink('water', 500);
  const phone = await openPhone(maya, { viewport: SAFE_AREA });
  await logNext(phone, 'Breakfast');
  await expect(phone.text(/^Breakfast logged/)).toBeVisible();
  await clock.set(`${TODAY}T14:40-05:00`);

  await expect(phone.text('Training day plan')).toBeVisible();
  await expect(leadMeal(phone)).toContainText(/Energy snack · 15:00In 20 min.*quick energy/);
  await expect(phone.text('Behind pace')).toBeVisible();
  await expect(phone.control('button', 'Add 32 fl oz of water')).toBeInViewport({ ratio: 1 });
  await checkScreen(phone.page, 'today-training');

  await expect(timeline(phone)).toContainText(
    /13:00LunchNot logged.*3 h before Swim practice.*14:4\dNow15:00/,
  );
  await expect(timeline(phone)).toContainText(
    /30 to 60 g of carbs.*Lakeside Seniors.*before.*during.*after18:00Recovery/,
  );
  await scrollTo(phone, 'Timeline');
  await checkScreen(phone.page, 'today-timeline');

  await phone.tap('Add 32 fl oz of water');
  await expect(phone.text('Ahead')).toBeVisible();

  await phone.tap(/^13:00 Lunch/);
  await expect(phone.control('heading', 'Lunch')).toBeVisible();
  await phone.tap('Back');
  await phone.tap('Eat something else');
  await expect(phone.control('heading', 'Energy snack')).toBeVisible();
  await phone.tap('Back');
  await phone.control('progressbar', 'Carbs').click();
  await expect(phone.control('heading', 'Progress')).toBeVisible();
});

test('a past day can be logged for, and a coming one only read', async ({ api, openPhone }) => {
  const sam = await api.athlete('Sam', { birthDate: '2004-01-10' });
  const journal = journalOf(api, sam);
  await journal.train({ date: '2027-06-12', startTime: '06:00', type: 'State meet', game: true });
  const phone = await openPhone(sam);

  await phone.tap('Previous day');
  await expectDay(phone, 'Yesterday, Tue, Jun 8');
  await expect(phone.text('No meals logged')).toBeVisible();
  await expect(phone.text('at least')).toHaveCount(0);
  await checkScreen(phone.page, 'today-past');
  await phone.tap(GLASS);
  await expect.poll(() => journal.waterMl('2027-06-08')).toEqual([250]);
  await phone.tap('Back to today');
  await expectGlasses(phone, 0);

  await phone.pick('Day', '2027-06-12');
  await expect(phone.text('Game day plan')).toBeVisible();
  await expect(recap(phone)).toContainText('State meet at 06:00');
  await expect(phone.control('button', /Log it|Add a glass|\+ Drink/)).toHaveCount(0);
  await checkScreen(phone.page, 'today-coming');

  await phone.tap('Change wake time');
  await phone.pick('Wake time', '05:15');
  await phone.tap('Save');
  await expect(timeline(phone)).toContainText(/^05:15Energy snack/);
  await expect(phone.text('State meet starts before you wake up')).toBeHidden();
  await expect(phone.text('Breakfast after practice?')).toBeVisible();

  await phone.tap('Today', 'tab');
  await expectDay(phone, 'Today, Wed, Jun 9');
});

test("a double tap on the day's last meal doesn't land on the water below", async ({
  openPhone,
  api,
  clock,
}) => {
  const maya = await api.athlete();
  await clock.set('2027-06-09T18:10-05:00');
  const phone = await openPhone(maya);
  await expect(leadMeal(phone)).toContainText('Dinner · ');

  // Measured in the page as the meal goes, since a second click from here could come too late.
  const water = await leadMeal(phone).evaluateHandle(meal => {
    const card = document.querySelector('[data-testid=water-card]');
    const { top } = card.getBoundingClientRect();
    const rise = new Promise(resolve =>
      new MutationObserver(
        () =>
          meal.checkVisibility({ opacityProperty: true }) ||
          resolve(top - card.getBoundingClientRect().top),
      ).observe(document, { subtree: true, childList: true }),
    );
    return { rise };
  });
  await phone.tap('Log it');
  expect(await water.evaluate(({ rise }) => rise)).toBeLessThan(1);
});

test("past midnight, a late workout's recovery leads and stays in that workout's day", async ({
  api,
  openPhone,
  clock,
}) => {
  const maya = await api.athlete();
  const journal = journalOf(api, maya);
  const coach = await api.account('coach');
  await api.team(coach, 'Seniors', [maya]);
  await journal.train({ startTime: '23:00' });
  await clock.set('2027-06-10T00:40-05:00');
  const phone = await openPhone(maya);
  const coachPhone = await openPhone(coach);
  await coachPhone.page.getByTestId('athlete-row').click();

  await expect(leadMeal(phone)).toContainText('Recovery · 01:00');
  await expect(leadMeal(coachPhone)).toContainText('Recovery · 01:00');
  await phone.tap('Log it');
  await expect(leadMeal(phone)).toContainText('Breakfast · 07:00');
  await expect(leadMeal(coachPhone)).toContainText('Breakfast · 07:00');
  await expect.poll(async () => (await journal.day()).foodLogs[0]?.slot).toBe('recovery');
  await phone.tap('Previous day');
  await expect(timeline(phone).getByRole('button').last()).toContainText('01:00RecoveryLogged');
});

test('an assigned meal logs in one tap, unless an allergy now rules it out', async ({
  api,
  openPhone,
}) => {
  const maya = await api.athlete();
  const dietitian = await api.account('dietitian', 'Dana Reyes');
  await api.team(dietitian, 'Seniors', [maya]);
  const meals = (await api.call(maya, getCatalog)).items.filter(item => item.kind === 'meal');
  const safe = meals.find(meal => !meal.contains.includes('peanut'));
  const nutty = meals.find(meal => meal.contains.includes('peanut'));
  await api.call(dietitian, assignMeals, {
    params: { id: maya.id, date: TODAY },
    body: {
      meals: [
        { slot: 'breakfast', slotKey: 'breakfast', mealId: safe.id, servings: 1 },
        { slot: 'lunch', slotKey: 'lunch', mealId: nutty.id, servings: 1 },
      ],
    },
  });
  await api.call(maya, editProfile, { params: { id: maya.id }, body: { allergens: ['peanut'] } });
  const phone = await openPhone(maya);

  await expect(phone.text('Picked by Dana Reyes.')).toBeVisible();
  await expect(phone.control('button', 'Swap')).toBeHidden();
  await logNext(phone, 'Breakfast');
  await expect(leadCard(phone)).toContainText(`${nutty.name}: contains peanuts`);
  await checkScreen(phone.page, 'today-withheld');
  await logNext(phone, 'Lunch');

  const logs = async () => (await journalOf(api, maya).day()).foodLogs;
  await expect.poll(async () => (await logs()).at(-1)?.slot).toBe('lunch');
  expect((await logs())[0].mealId).toBe(safe.id);
  expect((await logs()).flatMap(log => log.serving.contains)).not.toContain('peanut');
});

test('check 5: under 13 the plan shows, but logging waits for a parent', async ({
  api,
  openPhone,
}) => {
  const leo = await api.athlete('Leo', ELEVEN);
  const phone = await openPhone(leo);
  await expect(leadMeal(phone)).toContainText('Breakfast · 07:00');
  await expect(phone.text('Waiting for parent link')).toHaveCount(1);
  await checkScreen(phone.page, 'today-locked');

  await phone.tap('Log it');
  await expect(phone.text('Waiting for parent link')).toHaveCount(2);
  await phone.tap(GLASS);
  await expectGlasses(phone, 0, 6);
  expect(await journalOf(api, leo).day()).toMatchObject({ foodLogs: [], drinkLogs: [] });
});

test('plate view shows portions and progress, and no kcal or grams', async ({ api, openPhone }) => {
  const maya = await api.athlete('Maya', { plateView: true });
  await journalOf(api, maya).train();
  const phone = await openPhone(maya, { viewport: SAFE_AREA, twelveHour: true });
  const grains = phone.control('progressbar', 'Grains');
  await expect(grains).toHaveAttribute('aria-valuetext', /^0 of .* cups$/);
  await expect(phone.control('button', GLASS)).toBeInViewport({ ratio: 1 });

  for (const meal of ['Breakfast', 'Lunch', 'Energy snack']) await logNext(phone, meal);
  await expect(grains).not.toHaveAttribute('aria-valuenow', '0');
  await expect(timeline(phone)).toContainText('bring a banana');
  const body = phone.page.locator('body');
  expect((await body.innerText()) + (await body.ariaSnapshot())).not.toMatch(/kcal|\d ?g\b/);
  await checkScreen(phone.page, 'today-plate');
  await scrollTo(phone, 'Lunch');
  await checkScreen(phone.page, 'today-twelve-hour');
});

test("a parent logs on a child's own Today, offline too", async ({ api, openPhone }) => {
  const parent = await api.account('parent');
  const userId = await managedChild(api, parent, 'Sam', { heightCm: 134, weightKg: 30 });
  const phone = await openPhone(parent);
  await phone.tap('Log for Sam');
  await expect(phone.text("Sam's day")).toBeVisible();
  await expect(phone.control('button', GLASS)).toBeVisible();
  await phone.goOffline();
  await logNext(phone, 'Breakfast');
  await expect(phone.control('progressbar', 'Grains')).not.toHaveAttribute('aria-valuenow', '0');
  await checkScreen(phone.page, 'child-today');

  await phone.goOnline();
  await expect
    .poll(async () => (await journalOf(api, parent, userId).day()).foodLogs[0]?.loggedBy)
    .toBe(parent.id);
  await phone.tap('Next day');
  await phone.tap('Today');
  await phone.tap('Schedule');
  await expect(phone.control('button', 'Next month')).toBeVisible();
});

test('the unsynced mark stays inside the timeline on a small phone with large text', async ({
  api,
  openPhone,
}) => {
  const phone = await openPhone(await api.athlete(), { viewport: SMALL_PHONE_SIZE });
  await expect(leadMeal(phone)).toBeVisible();
  await phone.goOffline();
  await logNext(phone, 'Breakfast');
  const mark = timeline(phone).getByText('Not synced yet');
  await expect(mark).toBeVisible();
  await enlargeText(phone.page);

  const rightEdge = (element: Element) => element.getBoundingClientRect().right;
  expect(await mark.evaluate(rightEdge)).toBeLessThan(await timeline(phone).evaluate(rightEdge));
});
