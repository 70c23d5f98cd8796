import { useTranslation } from 'react-i18next';
import { formatRecent } from '../../services/format';
import Screen from '../layout/screen';
import Segmented from '../layout/segmented';
import Text from '../layout/text';
import ChatButton from '../people/chatButton';
import FollowButton from '../people/followButton';
import MemberRow from '../people/memberRow';
import OwnList from './ownList';

const LISTS = {
  visitors: {
    icon: 'eye-outline',
    renderItem: ({ member, at }) => (
      <MemberRow
        member={member}
        trailing={
          <Text variant="caption" color="muted">
            {formatRecent(at)}
          </Text>
        }
      />
    ),
  },
  followers: {
    icon: 'people-outline',
    renderItem: ({ member, following }) => (
      <MemberRow
        member={member}
        action={
          <FollowButton
            key={member.id}
            compact
            icon={null}
            variant={following ? 'secondary' : 'primary'}
            member={{ ...member, following, followsMe: true }}
          />
        }
      />
    ),
  },
  following: {
    icon: 'people-outline',
    renderItem: ({ member }) => (
      <MemberRow
        member={member}
        action={<ChatButton compact variant="secondary" member={member} />}
      />
    ),
  },
};
const NAMES = Object.keys(LISTS);

export default function VisitorsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const list = NAMES.find((name) => name === route.params?.list) ?? NAMES[0];
  return (
    <Screen
      title={t(`me.${list}.title`)}
      pinned={
        <Segmented
          choices={NAMES.map((value) => ({ value, label: t(`me.${value}.tab`) }))}
          value={list}
          onChange={(chosen) => navigation.setParams({ list: chosen })}
        />
      }
    >
      <OwnList key={list} list={list} {...LISTS[list]} />
    </Screen>
  );
}
