import type { ReactElement } from 'react';

import type { PagedQuery } from '../../../core/queries';
import { Card, EmptyState, ListRow, SectionHeader, SkeletonRows } from '../../../ui';
import {
  ListPlaceholder,
  PagedList,
  QueryState,
  useFormatters,
  type ScreenQuery,
} from '../../common';
import type { BonusAward, OwnBonuses } from '../bonuses.service';
import { BonusCard, BonusCardSkeleton } from './BonusCard';

interface OwnBonusListProps {
  bonuses: ScreenQuery<OwnBonuses>;
  awards: PagedQuery<BonusAward>;
}

const NO_BONUS_MESSAGE = 'When a new goal starts, you’ll be notified and can follow it here.';

/** The running bonuses over the earned history. It fills a screen with `scrollable={false}`. */
export function OwnBonusList({ bonuses, awards }: OwnBonusListProps): ReactElement {
  const { formatDate, formatMoney } = useFormatters();
  const { data } = bonuses;

  if (!data || (data.active.length === 0 && awards.data?.length === 0)) {
    const skeleton = (
      <>
        <BonusCardSkeleton />
        <BonusCardSkeleton />
        <SkeletonRows count={2} />
      </>
    );
    return (
      <ListPlaceholder>
        <QueryState query={bonuses} skeleton={skeleton}>
          {() => (
            <EmptyState icon="trophy-outline" title="No bonuses yet" message={NO_BONUS_MESSAGE} />
          )}
        </QueryState>
      </ListPlaceholder>
    );
  }

  return (
    <PagedList
      query={awards}
      skeleton={<SkeletonRows count={2} />}
      header={
        <>
          {data.active.map(bonus => (
            <BonusCard key={bonus.rule.id} {...bonus} />
          ))}
          {data.active.length === 0 && (
            <Card>
              <EmptyState
                compact
                icon="flag-checkered"
                title="No bonus is running"
                message={NO_BONUS_MESSAGE}
              />
            </Card>
          )}
          <SectionHeader
            title="Earned"
            detail={awards.data?.length ? `${formatMoney(data.earnedTotal)} total` : undefined}
          />
        </>
      }
      renderItem={award => (
        <ListRow
          icon="trophy"
          title={award.name}
          subtitle={formatDate(award.date, 'short')}
          value={formatMoney(award.amount)}
        />
      )}
      empty={
        <Card>
          <EmptyState
            compact
            icon="trophy-outline"
            title="Nothing earned yet"
            message="Each goal you reach adds to your pay."
          />
        </Card>
      }
    />
  );
}
