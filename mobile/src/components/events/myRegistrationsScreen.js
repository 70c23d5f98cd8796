import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { choicesOf } from '../../services/wording';
import { useRegistrationsInfiniteQuery } from '../../store/events';
import PagedList from '../layout/pagedList';
import Screen from '../layout/screen';
import Segmented from '../layout/segmented';
import RegistrationCard from './registrationCard';

export default function MyRegistrationsScreen({ navigation }) {
  const { t } = useTranslation();
  const [box, setBox] = useState('upcoming');
  const boxes = choicesOf('events.box', ['upcoming', 'past']);
  const browse = () => navigation.popTo('Tabs', { screen: 'Events' });
  return (
    <Screen
      title={t('events.mine')}
      pinned={<Segmented choices={boxes} value={box} onChange={setBox} />}
    >
      <PagedList
        cards
        query={useRegistrationsInfiniteQuery(box)}
        empty={{
          icon: 'ticket-outline',
          title: t('events.noRegistrations'),
          action: { title: t('events.browse'), onPress: browse },
        }}
        renderItem={(registration) => <RegistrationCard registration={registration} />}
      />
    </Screen>
  );
}
