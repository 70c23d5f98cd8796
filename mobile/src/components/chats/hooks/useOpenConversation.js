import { useNavigation } from '@react-navigation/native';
import { useChat } from './useChat';

/** Gives `open(memberId, listed?)`. A listed conversation lets the screen draw before it has fetched. */
export function useOpenConversation() {
  const navigation = useNavigation();
  const chat = useChat();
  return (memberId, listed) => {
    if (listed) chat.threadWith(memberId).introduce(listed);
    navigation.navigate('Conversation', { memberId });
  };
}
