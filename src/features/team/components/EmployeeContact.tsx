import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { ListRow, RowGroup, SectionHeader } from '../../../ui';
import { showToast } from '../../common';
import type { Employee } from '../team.service';

function callPhoneNumber(phone: string): void {
  // `phone` is free text, and the digits of an extension must not be dialed.
  const digits = phone.replace(/(\d)[^a-z\d]*[a-z].*/i, '$1').replace(/[^\d+]/g, '');
  Linking.openURL(`tel:${digits}`).catch(() => showToast('error', 'This device can’t make calls'));
}

/** Read-only: each person maintains their own contact details. */
export function EmployeeContact({
  employee: { phone, address },
}: {
  employee: Employee;
}): ReactElement {
  return (
    <>
      <SectionHeader title="Contact" />
      <RowGroup>
        {phone ? (
          <ListRow
            icon="phone-outline"
            title={phone}
            subtitle="Tap to call"
            onPress={() => callPhoneNumber(phone)}
          />
        ) : null}
        {address ? <ListRow icon="map-marker-outline" title={address} /> : null}
        {!phone && !address && (
          <ListRow
            icon="card-account-phone-outline"
            title="No contact details yet"
            subtitle="They can add a phone and address under Account."
          />
        )}
      </RowGroup>
    </>
  );
}
