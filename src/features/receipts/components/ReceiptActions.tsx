import { useState, type ReactElement } from 'react';

import { EqualColumns } from '../../../ui';
import { OfflineHint, useAppNavigation, WriteButton } from '../../common';
import type { Receipt } from '../receipts.types';
import { EmailReceiptSheet } from './EmailReceiptSheet';
import { VoidReceiptSheet } from './VoidReceiptSheet';

export function ReceiptActions({ receipt }: { receipt: Receipt }): ReactElement {
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'void' | 'email' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <EqualColumns>
        <WriteButton
          label="Void"
          variant="danger"
          offlineMessage={null}
          onPress={() => setOpenSheet('void')}
        />
        <WriteButton
          label="Email"
          icon="email-outline"
          variant="secondary"
          offlineMessage={null}
          onPress={() => setOpenSheet('email')}
        />
        <WriteButton
          label="Edit"
          icon="pencil-outline"
          offlineMessage={null}
          onPress={() => navigation.navigate('EditReceipt', { receiptId: receipt.id })}
        />
      </EqualColumns>
      <OfflineHint message="Reconnect to void, email or edit" />
      {openSheet === 'void' && <VoidReceiptSheet receipt={receipt} onClose={closeSheet} />}
      {openSheet === 'email' && <EmailReceiptSheet receipt={receipt} onClose={closeSheet} />}
    </>
  );
}
