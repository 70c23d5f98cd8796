import { useNavigation } from '@react-navigation/native';
import { Fragment, memo } from 'react';
import { useTranslation } from 'react-i18next';
import Facts from '../layout/facts';
import ListRow from '../layout/listRow';
import TightText from '../layout/tightText';
import MemberName from './memberName';
import Portrait from './portrait';

/** Opens the profile unless given another `onPress`. `detail` replaces the line of facts. */
function MemberRow({ member, detail, children, ...row }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = [
    t(`city.${member.city}`),
    t('people.height', { cm: member.heightCm }),
    // Something beside the row leaves room for two.
    !row.action && !row.trailing && t(`education.${member.education}`),
  ];
  // Beside a button, larger text would leave three letters of a name.
  const Words = row.action ? TightText : Fragment;
  return (
    <ListRow
      leading={<Portrait member={member} />}
      onPress={() => navigation.navigate('Member', { id: member.id })}
      {...row}
    >
      <Words>
        <MemberName member={member} />
        <Facts variant="small" color="body" facts={detail ? [detail] : facts} />
        {children}
      </Words>
    </ListRow>
  );
}

export default memo(MemberRow);
