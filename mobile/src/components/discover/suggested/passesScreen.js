import { useTranslation } from 'react-i18next';
import { PASS_DAYS } from '#rules/suggestions.js';
import { DAY, later } from '#rules/time.js';
import { toast, toastFailure } from '../../../services/dialogs';
import { formatDate } from '../../../services/format';
import { usePassesInfiniteQuery, useSetPassMutation } from '../../../store/suggestions';
import Button from '../../layout/button';
import PagedList from '../../layout/pagedList';
import Screen from '../../layout/screen';
import MemberRow from '../../people/memberRow';

export default function PassesScreen() {
  const { t } = useTranslation();
  const query = usePassesInfiniteQuery();
  const [setPass] = useSetPassMutation();

  async function restore({ id, nickname }) {
    const { error } = await setPass({ id, on: false });
    if (error) toastFailure(error);
    else toast(t('passes.restored', { nickname }));
  }

  return (
    <Screen title={t('passes.title')} ground="card">
      <PagedList
        query={query}
        keyOf={({ member }) => member.id}
        empty={{ title: t('passes.none'), text: t('passes.about', { days: PASS_DAYS }) }}
        renderItem={({ member, at }) => (
          <MemberRow
            member={member}
            detail={t('passes.until', { date: formatDate(later(at, PASS_DAYS * DAY)) })}
            action={
              <Button
                compact
                variant="secondary"
                title={t('passes.restore')}
                onPress={() => restore(member)}
              />
            }
          />
        )}
      />
    </Screen>
  );
}
