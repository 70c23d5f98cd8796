import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { CENTRE_IDS } from '#rules/vocabulary.js';
import { session } from '../../services/backend';
import { defineEndpoints } from '../api';

const storageKey = () => `deskCentre.v1:${session.account.get().id}`;
const storedCentre = z.enum(CENTRE_IDS).nullable().catch(null);

const { useDeskCentreQuery, useSetDeskCentreMutation } = defineEndpoints(
  ['DeskCentre'],
  (build) => ({
    deskCentre: build.query({
      queryFn: async () => ({ data: storedCentre.parse(await AsyncStorage.getItem(storageKey())) }),
      providesTags: ['DeskCentre'],
    }),
    setDeskCentre: build.mutation({
      async queryFn(centreId) {
        await AsyncStorage.setItem(storageKey(), centreId ?? '');
        return { data: null };
      },
      invalidatesTags: ['DeskCentre'],
    }),
  }),
);

/** The centre where this employee last worked on this device. No `centreId` means all of them. */
export function useDeskCentre() {
  const { data, isLoading } = useDeskCentreQuery();
  const [setCentre] = useSetDeskCentreMutation();
  return { centreId: data ?? undefined, setCentre, isLoading };
}
