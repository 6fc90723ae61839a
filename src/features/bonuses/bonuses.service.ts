import { api, type Schema } from '../../core/api';

export type BonusRule = Schema<'BonusRuleRead'>;
export type BonusRuleWrite = Schema<'BonusRuleWrite'>;
export type BonusRuleDetail = Schema<'BonusRuleDetailRead'>;
export type BonusProgress = Schema<'BonusProgressRead'>;
export type BonusAward = Schema<'BonusAwardRead'>;
export type OwnBonuses = Schema<'OwnBonusesRead'>;
export type BonusMetric = BonusRule['metric'];

async function listCurrentRules(cursor?: string): Promise<BonusRule[]> {
  const page = await api.get('/bonus-rules', { query: { isEnded: false, cursor } });
  return page.nextCursor
    ? [...page.items, ...(await listCurrentRules(page.nextCursor))]
    : page.items;
}

export const bonusesService = {
  getOwnBonuses: () => api.get('/bonuses'),
  listOwnAwards: (cursor?: string) => api.get('/bonuses/awards', { query: { cursor } }),
  listCurrentRules,
  listEndedRules: (cursor?: string) =>
    api.get('/bonus-rules', { query: { isEnded: true, cursor } }),
  getRule: (ruleId: string) => api.get('/bonus-rules/{rule_id}', { path: { rule_id: ruleId } }),
  createRule: (ruleId: string, values: BonusRuleWrite) =>
    api.post('/bonus-rules', { body: { id: ruleId, ...values } }),
  updateRule: (ruleId: string, body: BonusRuleWrite) =>
    api.put('/bonus-rules/{rule_id}', { path: { rule_id: ruleId }, body }),
  endRule: (ruleId: string) =>
    api.post('/bonus-rules/{rule_id}/end', { path: { rule_id: ruleId } }),
  deleteRule: (ruleId: string) =>
    api.delete('/bonus-rules/{rule_id}', { path: { rule_id: ruleId } }),
};
