import { renderHook } from '@testing-library/react-native';

import { useCreationId } from '../useCreationId';

test('the same values keep their id', () => {
  const getId = renderHook(useCreationId).result.current;

  expect(getId({ date: '2027-01-13' })).toBe(getId({ date: '2027-01-13' }));
});

test('changed values get a new id', () => {
  const getId = renderHook(useCreationId).result.current;

  expect(getId({ date: '2027-01-14' })).not.toBe(getId({ date: '2027-01-13' }));
});
