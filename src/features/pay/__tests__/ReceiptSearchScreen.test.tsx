import { fireEvent, screen } from '@testing-library/react-native';

import { receiptFixtures } from '../../../../dev/fixtures/receipts.fixtures';
import { renderScreen } from '../../../../dev/testing/renderScreen';
import { ReceiptSearchScreen } from '../../../screens/shared/ReceiptSearchScreen';

function searchReceipts(text) {
  const findByNumber = ({ query }) => ({
    items: receiptFixtures.page.items.filter(receipt => receipt.number === Number(query.number)),
    nextCursor: null,
  });
  renderScreen(<ReceiptSearchScreen />, { routes: { 'GET /receipts': findByNumber } });
  fireEvent.changeText(screen.getByLabelText('Receipt number'), text);
}

test('finds a receipt by a pasted number with a hash and spaces', async () => {
  searchReceipts(' #4182 ');

  expect(await screen.findByText('Balayage +1')).toBeOnTheScreen();
});

test('says when no receipt has the number', async () => {
  searchReceipts('7');

  expect(await screen.findByText('No receipt #7 in your sales')).toBeOnTheScreen();
});
