import { api, type Schema } from '../../core/api';
import type { Page } from '../../core/queries';

export type AssistantTurn = Schema<'AssistantTurnRead'>;
export type AnswerRow = Schema<'AnswerRow'>;
export type AnswerLink = Schema<'AnswerLink'>;

/** Sending the same `id` again returns the stored turn, so a retry never asks twice. */
export interface Question {
  id: string;
  question: string;
}

export const MAX_QUESTION_LENGTH = 500;
const PAGE_SIZE = 20;

export function listTurns(cursor: string | undefined): Promise<Page<AssistantTurn>> {
  return api.get('/assistant/turns', { query: { cursor, limit: PAGE_SIZE } });
}

export function askQuestion(question: Question): Promise<AssistantTurn> {
  return api.post('/assistant', { body: question });
}
