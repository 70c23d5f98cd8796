import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import { useSignal } from '../../layout/hooks/useSignal';
import { useChat } from './useChat';

/** Holds the chat with a member open for this screen. `queued` is their part of the outbox. */
export function useThread(memberId) {
  const chat = useChat();
  const thread = chat.threadWith(memberId);
  const entries = useSignal(chat.outbox.entries);
  const queued = useMemo(
    () => entries.filter((entry) => entry.memberId === memberId),
    [entries, memberId],
  );
  useEffect(() => chat.open(thread), [chat, thread]);
  useFocusEffect(useCallback(() => chat.focus(thread), [chat, thread]));
  return { thread, view: useSignal(thread.view), queued };
}
