import { addUser, describeStores } from '../../test-utils/stores';

const template = (id, name) => ({
  id,
  name,
  kind: 'rest',
  meals: [{ slot: 'lunch', mealId: 'soup', servings: 1.5 }],
});

describeStores('templates', store => {
  test('each owner has their own, listed by name', async () => {
    const [one, other] = [await addUser(store), await addUser(store)];
    await store.templates.save(one.id, template('t1', 'Old name'));
    await store.templates.save(one.id, template('t1', 'Travel'));
    await store.templates.save(one.id, template('t2', 'easy day'));
    await store.templates.save(other.id, template('t1', 'Theirs'));
    expect(await store.templates.list(one.id)).toEqual([
      template('t2', 'easy day'),
      template('t1', 'Travel'),
    ]);

    await store.templates.remove(one.id, 't1');
    expect(await store.templates.list(one.id)).toHaveLength(1);
    expect(await store.templates.list(other.id)).toEqual([template('t1', 'Theirs')]);
    await store.users.remove(other.id);
    expect(await store.templates.list(other.id)).toEqual([]);
  });
});
