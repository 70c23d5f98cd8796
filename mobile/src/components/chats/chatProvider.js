import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { session, socket } from '../../services/backend';
import { createChat } from '../../services/chat';
import { reportCrash } from '../../services/crashReports';
import { showLocalNotification } from '../../services/localNotifications';
import { uploadPhoto } from '../../services/photos';
import { queuedPhotos } from '../../services/queuedPhotos';
import { api } from '../../store/api';
import { useMe } from '../../store/me';
import Splash from '../layout/splash';
import { ChatContext } from './hooks/useChat';
import { describeArrival } from './utils/words';

const createDeviceChat = () =>
  createChat({
    session,
    socket,
    storage: AsyncStorage,
    photos: { ...queuedPhotos, upload: uploadPhoto },
    newId: randomUUID,
    onError: reportCrash,
  });

/** Runs the chat client for as long as a member is signed in. */
export default function ChatProvider({ children }) {
  const dispatch = useDispatch();
  const notifies = useMe()?.profile.notifyMessages;
  const [chat] = useState(createDeviceChat);
  const [isStarted, setStarted] = useState(false);

  useEffect(() => {
    const onAppState = (state) => chat.setAppActive(state !== 'background');
    const appState = AppState.addEventListener('change', onAppState);
    const stops = [
      chat.listChanges.subscribe(() => dispatch(api.util.invalidateTags(['Conversations']))),
      () => appState.remove(),
      chat.stop,
    ];
    onAppState(AppState.currentState);
    chat.start().then(() => setStarted(true));
    return () => stops.forEach((stop) => stop());
  }, [chat, dispatch]);

  useEffect(() => {
    if (!notifies) return;
    return chat.arrival.subscribe((arrival) => showLocalNotification(describeArrival(arrival)));
  }, [chat, notifies]);

  return isStarted ? <ChatContext value={chat}>{children}</ChatContext> : <Splash />;
}
