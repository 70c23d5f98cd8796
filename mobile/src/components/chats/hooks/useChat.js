import { createContext, useContext } from 'react';

export const ChatContext = createContext(null);

/** The account's chat client, from services/chat. */
export const useChat = () => useContext(ChatContext);
