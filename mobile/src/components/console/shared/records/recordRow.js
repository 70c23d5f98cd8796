import { useTranslation } from 'react-i18next';
import Facts from '../../../layout/facts';
import ListRow from '../../../layout/listRow';
import Row from '../../../layout/row';
import Text from '../../../layout/text';
import Portrait from '../../../people/portrait';
import StandingTag from './standingTag';

/** A member in a staff list. `tag` replaces their standing. */
export default function RecordRow({ member, tag, children, ...row }) {
  const { t } = useTranslation();
  return (
    <ListRow leading={<Portrait member={member} size={44} />} {...row}>
      {children}
      <Row wrap spread gap="xs">
        <Text bold numberOfLines={1}>
          {member.nickname ?? t(`records.unnamed.${member.status}`)}
        </Text>
        {tag ?? <StandingTag member={member} />}
      </Row>
      <Facts variant="caption" color="body" mono facts={[member.memberNo, member.maskedLogin]} />
    </ListRow>
  );
}
