import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useMe } from '../../store/me';
import ListRow from '../layout/listRow';
import EmployeeRow from './employeeRow';
import { sectionsFor } from './sectionsFor';

export default function ConsoleMenu({ current, onOpen }) {
  const { t } = useTranslation();
  const { user } = useMe();
  return (
    <>
      <ScrollView>
        {sectionsFor(user).map(({ title, icon, screens }) => (
          <ListRow
            key={title}
            icon={icon}
            title={t(title)}
            selected={screens.some(({ name }) => name === current)}
            onPress={() => onOpen(screens[0].name)}
          />
        ))}
      </ScrollView>
      <EmployeeRow user={user} />
    </>
  );
}
