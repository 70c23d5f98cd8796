import { ScrollView, StyleSheet, View } from 'react-native';
import { useMe } from '../../store/me';
import { colors, space } from '../../theme';
import EmployeeRow from './employeeRow';
import MenuItem from './menuItem';
import { groupsFor } from './sectionsFor';

export default function ConsoleMenu({ current, onOpen }) {
  const { user } = useMe();
  return (
    <>
      <ScrollView style={styles.menu}>
        {groupsFor(user).map((sections) => (
          <View key={sections[0].title} style={styles.group}>
            {sections.map((section) => (
              <MenuItem
                key={section.title}
                section={section}
                selected={section.screens.some(({ name }) => name === current)}
                onPress={() => onOpen(section.screens[0].name)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <EmployeeRow user={user} />
    </>
  );
}

const styles = StyleSheet.create({
  menu: { backgroundColor: colors.card, borderBottomWidth: 1, borderBottomColor: colors.border },
  group: { padding: space.sm, borderBottomWidth: 1, borderBottomColor: colors.fill },
});
