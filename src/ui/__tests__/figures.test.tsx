import { fireEvent, render, screen } from '@testing-library/react-native';

import { Avatar, DataTable, FitText, ProgressBar } from '..';
import { useFontScale } from '../hooks/useFontScale';
import { layOutSegments } from '../stackedBarLayout';

jest.mock('../hooks/useFontScale');

beforeEach(() => {
  jest.mocked(useFontScale).mockReturnValue(1);
});

function setLayoutWidth(text: string, width: number) {
  fireEvent(screen.getByText(text), 'layout', { nativeEvent: { layout: { width, height: 44 } } });
}

describe('FitText', () => {
  test('keeps the size of a figure that fits', () => {
    render(<FitText>$72.00</FitText>);

    setLayoutWidth('$72.00', 300);

    expect(screen.getByText('$72.00')).toHaveStyle({ fontSize: 36 });
  });

  test.each([
    [1, 20],
    [1.5, 13],
  ])('at font scale %d shrinks $1,234,567.89 to size %d for 160 pt', (fontScale, expectedSize) => {
    jest.mocked(useFontScale).mockReturnValue(fontScale);
    render(<FitText>$1,234,567.89</FitText>);

    setLayoutWidth('$1,234,567.89', 160);

    expect(screen.getByText('$1,234,567.89')).toHaveStyle({ fontSize: expectedSize });
  });
});

test.each([
  [0.82, 82],
  [1.4, 100],
  [-1, 0],
  [NaN, 0],
])('ProgressBar reports fraction %d as %d percent', (fraction, expected) => {
  render(<ProgressBar label="Goal" fraction={fraction} />);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: expected });
});

describe('layOutSegments', () => {
  test('fills the bar with proportional segments', () => {
    expect(layOutSegments([{ value: 3 }, { value: 1 }], 115)).toEqual([
      { value: 3, x: 0, width: 81 },
      { value: 1, x: 84, width: 31 },
    ]);
  });

  test('omits zero and negative values', () => {
    expect(layOutSegments([{ value: 0 }, { value: 5 }, { value: -2 }], 100)).toEqual([
      { value: 5, x: 0, width: 100 },
    ]);
  });
});

test.each([
  ['Maya Chen', 'MC'],
  [' ana  maría de León ', 'AL'],
  ['Zoë', 'Z'],
])('Avatar shows %j as %s', (name, expected) => {
  render(<Avatar name={name} />);

  expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
});

describe('DataTable', () => {
  const table = (
    <DataTable
      label="Sales"
      columns={[{ title: 'Day' }, { title: 'Net sales' }]}
      rows={[['Thu', '$3,560.00']]}
    />
  );

  test('labels a row with its column titles', () => {
    render(table);

    expect(screen.getByRole('row', { name: 'Day Thu, Net sales $3,560.00' })).toBeOnTheScreen();
  });

  test('says that it scrolls when its columns do not fit', () => {
    render(table);

    setLayoutWidth('Thu', 150);

    expect(screen.getByText('Swipe sideways for more')).toBeOnTheScreen();
  });
});
