import type { AssistantTurn } from './assistant.service';

const SUGGESTED_QUESTIONS = [
  'How are sales today?',
  'What’s low on stock?',
  'Who works tomorrow?',
  'Who sold the most last week?',
  'Are we up on last week?',
  'Is anyone near overtime?',
  'What’s payroll this pay period?',
  'Who’s close to a bonus?',
];
const SUGGESTION_COUNT = 5;

/** Returns the replies that the newest turn asks for, or else questions not asked just now. */
export function getSuggestions(newestFirstTurns: AssistantTurn[]): string[] {
  const replies = newestFirstTurns[0]?.suggestions ?? [];
  if (replies.length > 0) {
    return replies;
  }
  const recentQuestions = newestFirstTurns
    .slice(0, SUGGESTED_QUESTIONS.length - SUGGESTION_COUNT)
    .map(turn => turn.question);
  return SUGGESTED_QUESTIONS.filter(question => !recentQuestions.includes(question)).slice(
    0,
    SUGGESTION_COUNT,
  );
}
