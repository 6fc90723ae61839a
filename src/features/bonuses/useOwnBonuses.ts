import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { usePagedQuery, type PagedQuery } from '../../core/queries';
import { bonusKeys } from './bonuses.keys';
import { bonusesService, type BonusAward, type OwnBonuses } from './bonuses.service';

export function useOwnBonuses(): UseQueryResult<OwnBonuses> {
  return useQuery({ queryKey: bonusKeys.own, queryFn: bonusesService.getOwnBonuses });
}

export function useOwnAwards(): PagedQuery<BonusAward> {
  return usePagedQuery({ queryKey: bonusKeys.awards, fetchPage: bonusesService.listOwnAwards });
}
