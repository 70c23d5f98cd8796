import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import ListRow from '../layout/listRow';
import Text from '../layout/text';
import MemberName from './memberName';
import Portrait from './portrait';

/** Opens the profile unless given another `onPress`. `detail` replaces the line of facts. */
function MemberRow({ member, detail, children, ...row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = [
    t(`city.${member.city}`),
    t('people.height', { cm: member.heightCm }),
    // A button beside the row leaves room for two.
    !row.action && t(`education.${member.education}`),
  ].filter(Boolean);
  return (
    <ListRow
      leading={<Portrait member={member} />}
      onPress={() => navigation.navigate('Member', { id: member.id })}
      {...row}
    >
      <MemberName member={member} />
      <Text variant="small" color="body" numberOfLines={2}>
        {detail ?? facts.join(' · ')}
      </Text>
      {children}
    </ListRow>
  );
}

export default memo(MemberRow);
