import { reconcileItems } from './collection';

const item = { id: 'a', name: 'cached' };

test("the server's copy replaces an unchanged item", () => {
  expect(reconcileItems([item], [item], [{ id: 'a', name: 'fetched' }])).toEqual([
    { id: 'a', name: 'fetched' },
  ]);
});

test('an item that the server no longer lists is removed', () => {
  expect(reconcileItems([item], [item], [])).toEqual([]);
});

test('an item created during the fetch is kept', () => {
  expect(reconcileItems([], [item], [])).toEqual([item]);
});

test('an item deleted during the fetch does not return', () => {
  expect(reconcileItems([item], [], [item])).toEqual([]);
});

test('an item edited during the fetch keeps the edit', () => {
  const edited = { id: 'a', name: 'edited' };
  expect(reconcileItems([item], [edited], [item])).toEqual([edited]);
});
