import type { ReactElement } from 'react';

import { ConversationPlaceholder } from '../../features/assistant/components/ConversationPlaceholder';
import { QuestionComposer } from '../../features/assistant/components/QuestionComposer';
import { TurnList } from '../../features/assistant/components/TurnList';
import { useConversation } from '../../features/assistant/useConversation';
import { StackScreen } from '../../features/common';

export function AssistantScreen(): ReactElement {
  const conversation = useConversation();
  const { turnsQuery, unansweredQuestion, isAnswering, sendQuestion } = conversation;
  const hasMessages = Boolean(turnsQuery.data?.length || unansweredQuestion);

  return (
    <StackScreen
      scrollable={false}
      queries={[turnsQuery]}
      footer={<QuestionComposer isAnswering={isAnswering} onSend={sendQuestion} />}
    >
      {hasMessages ? (
        <TurnList conversation={conversation} />
      ) : (
        <ConversationPlaceholder conversation={conversation} />
      )}
    </StackScreen>
  );
}
