import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { getErrorMessage } from '../../core/errors';
import { useSession } from '../../stores/session.store';
import { useDebouncedValue } from '../common';
import { EDIT_ERROR_MESSAGES } from './receiptLabels';
import { createContentsSchema, type EditForm } from './receiptForms.schema';
import { receiptKeys } from './receipts.keys';
import { previewEdit } from './receipts.service';
import type { ReceiptPreview } from './receipts.types';

export interface EditPreview {
  /** The last totals received. They lag behind the form unless `isCurrent` is true. */
  totals: ReceiptPreview | undefined;
  isCurrent: boolean;
  /** Why the form has no totals. */
  problem: string | undefined;
}

/** Asks the server for the totals of the form's values, because the app computes no money. */
export function useEditPreview(receiptId: string, form: EditForm): EditPreview {
  const { currencyDigits } = useSession().store;
  const watchedValues = useWatch({
    control: form.control,
    name: ['employeeId', 'lines', 'discount', 'payments'],
  });
  const contents = useMemo(() => {
    const [employeeId, lines, discount, payments] = watchedValues;
    const values = { employeeId, lines, discount, payments };
    return createContentsSchema(currencyDigits).safeParse(values).data ?? null;
  }, [watchedValues, currencyDigits]);
  const debouncedContents = useDebouncedValue(contents);

  const query = useQuery({
    queryKey: receiptKeys.preview(receiptId, debouncedContents),
    queryFn: debouncedContents ? () => previewEdit(receiptId, debouncedContents) : skipToken,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isPersisted: false },
  });

  if (debouncedContents === null) {
    const problem = 'Check the items and amounts to see the total.';
    return { totals: undefined, isCurrent: false, problem };
  }
  if (query.error) {
    const problem = getErrorMessage(query.error, EDIT_ERROR_MESSAGES);
    return { totals: undefined, isCurrent: false, problem };
  }
  const isCurrent = contents === debouncedContents && !query.isPlaceholderData;
  return { totals: query.data, isCurrent, problem: undefined };
}
