import type { ReactElement } from 'react';

import { useServices } from '../../../core/services';
import { useWriteMutation, WriteIconButton } from '../../common';
import type { DateRange } from '../../forms';
import { downloadCsv, type ReportType } from '../reports.service';

interface ShareCsvButtonProps {
  type: ReportType;
  /** The button is disabled until the dates on screen are known. */
  dates: DateRange | undefined;
}

export function ShareCsvButton({ type, dates }: ShareCsvButtonProps): ReactElement {
  const { fileSharing } = useServices();
  const sharing = useWriteMutation({
    mutationFn: async (range: DateRange) => fileSharing.shareCsv(await downloadCsv(type, range)),
    invalidates: [],
  });

  return (
    <WriteIconButton
      icon="export-variant"
      label="Share as CSV"
      disabled={!dates}
      loading={sharing.isPending}
      onPress={() => dates && sharing.mutate(dates)}
    />
  );
}
