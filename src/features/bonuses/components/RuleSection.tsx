import type { ReactElement } from 'react';

import { RowGroup, SectionHeader } from '../../../ui';
import type { BonusRule } from '../bonuses.service';
import { RuleRow } from './RuleRow';

/** Lists `rules` soonest to end first. Renders nothing when there are none. */
export function RuleSection({
  title,
  rules,
}: {
  title: string;
  rules: BonusRule[];
}): ReactElement | null {
  if (rules.length === 0) {
    return null;
  }
  const sortedRules = [...rules].sort((first, second) => first.end.localeCompare(second.end));

  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {sortedRules.map(rule => (
          <RuleRow key={rule.id} rule={rule} />
        ))}
      </RowGroup>
    </>
  );
}
