import { api, type Schema } from '../../core/api';
import type { Page } from '../../core/queries';

export type BonusRule = Schema<'BonusRuleRead'>;
export type BonusRuleWrite = Schema<'BonusRuleWrite'>;
export type BonusRuleDetail = Schema<'BonusRuleDetailRead'>;
export type BonusProgress = Schema<'BonusProgressRead'>;
export type BonusAward = Schema<'BonusAwardRead'>;
export type OwnBonuses = Schema<'OwnBonusesRead'>;
export type BonusMetric = BonusRule['metric'];

export async function listCurrentRules(cursor?: string): Promise<BonusRule[]> {
  const page = await api.get('/bonus-rules', { query: { isEnded: false, cursor } });
  return page.nextCursor
    ? [...page.items, ...(await listCurrentRules(page.nextCursor))]
    : page.items;
}

export function getOwnBonuses(): Promise<OwnBonuses> {
  return api.get('/bonuses');
}

export function listOwnAwards(cursor?: string): Promise<Page<BonusAward>> {
  return api.get('/bonuses/awards', { query: { cursor } });
}

export function listEndedRules(cursor?: string): Promise<Page<BonusRule>> {
  return api.get('/bonus-rules', { query: { isEnded: true, cursor } });
}

export function getRule(ruleId: string): Promise<BonusRuleDetail> {
  return api.get('/bonus-rules/{rule_id}', { path: { rule_id: ruleId } });
}

export function createRule(ruleId: string, values: BonusRuleWrite): Promise<BonusRule> {
  return api.post('/bonus-rules', { body: { id: ruleId, ...values } });
}

export function updateRule(ruleId: string, body: BonusRuleWrite): Promise<BonusRule> {
  return api.put('/bonus-rules/{rule_id}', { path: { rule_id: ruleId }, body });
}

export function endRule(ruleId: string): Promise<BonusRule> {
  return api.post('/bonus-rules/{rule_id}/end', { path: { rule_id: ruleId } });
}

export function deleteRule(ruleId: string): Promise<void> {
  return api.delete('/bonus-rules/{rule_id}', { path: { rule_id: ruleId } });
}
