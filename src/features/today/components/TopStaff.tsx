import { useState, type ReactElement } from 'react';

import { ListRow, ProgressBar, RowGroup, SectionHeader } from '../../../ui';
import { PersonAvatar, useAppNavigation, useFormatters } from '../../common';
import type { TodaySummary } from '../today.service';

const COLLAPSED_ROW_COUNT = 3;

export function TopStaff({
  summary: { date, topStaff },
}: {
  summary: TodaySummary;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const { formatMoney } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);

  if (topStaff.length === 0) {
    return null;
  }
  const maxTotal = Number(topStaff[0].salesTotal);
  const visibleStaff = isExpanded ? topStaff : topStaff.slice(0, COLLAPSED_ROW_COUNT);
  const expandAction = {
    label: isExpanded ? 'Show fewer' : `Show all ${topStaff.length}`,
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <SectionHeader
        title="Top staff"
        action={topStaff.length > COLLAPSED_ROW_COUNT ? expandAction : undefined}
      />
      <RowGroup>
        {visibleStaff.map(({ employee, salesTotal }) => (
          <ListRow
            key={employee.id}
            aria-label={`${employee.name}, ${formatMoney(salesTotal)} in sales`}
            leading={<PersonAvatar person={employee} size={34} />}
            title={employee.name}
            value={formatMoney(salesTotal)}
            onPress={() =>
              navigation.navigate('Sales', {
                startDate: date,
                endDate: date,
                employeeId: employee.id,
              })
            }
          >
            <ProgressBar
              fraction={Number(salesTotal) / maxTotal}
              label="Compared with the top seller"
            />
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
