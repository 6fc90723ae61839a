import type { UseQueryResult } from '@tanstack/react-query';

import { usePagedQuery, useScreenQuery, type PagedQuery } from '../../core/queries';
import { bonusKeys } from './bonuses.keys';
import { getOwnBonuses, listOwnAwards, type BonusAward, type OwnBonuses } from './bonuses.service';

export function useOwnBonuses(): UseQueryResult<OwnBonuses> {
  return useScreenQuery({ queryKey: bonusKeys.own, queryFn: getOwnBonuses });
}

export function useOwnAwards(): PagedQuery<BonusAward> {
  return usePagedQuery({ queryKey: bonusKeys.awards, fetchPage: listOwnAwards });
}
