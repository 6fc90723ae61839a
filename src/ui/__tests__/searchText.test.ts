import { matchesSearchText } from '../searchText';

test.each([
  ['Chloé Martin', ' martin  CHLOE '],
  ['Đặng Søren', 'dang soren'],
  ["Women's Cut", 'women’s'],
])('%s matches "%s"', (text, searchText) => {
  expect(matchesSearchText(text, searchText)).toBe(true);
});

test('every word of the search must match', () => {
  expect(matchesSearchText('Gel Manicure', 'gel pedicure')).toBe(false);
});
