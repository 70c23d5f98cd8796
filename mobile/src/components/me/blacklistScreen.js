import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, toast, toastFailure } from '../../services/dialogs';
import { useOwnListInfiniteQuery } from '../../store/members';
import { useSetBlockMutation } from '../../store/relations';
import Button from '../layout/button';
import ListRow from '../layout/listRow';
import PagedList from '../layout/pagedList';
import Screen from '../layout/screen';
import ProfileReportSheet from '../people/profileReportSheet';

export default function BlacklistScreen() {
  const { t } = useTranslation();
  const [setBlock] = useSetBlockMutation();
  const [reported, setReported] = useState(null);

  async function unblock({ id, nickname }) {
    const question = {
      title: t('me.blocks.unblockTitle', { nickname }),
      body: t('me.blocks.unblockText'),
      confirmLabel: t('me.blocks.unblock'),
    };
    if (!(await confirm(question))) return;
    const { error } = await setBlock({ id, on: false });
    if (error) toastFailure(error);
    else toast(t('me.blocks.unblocked', { nickname }));
  }

  return (
    <Screen title={t('me.blocks.title')}>
      <PagedList
        query={useOwnListInfiniteQuery('blocks')}
        empty={{ icon: 'ban-outline', title: t('me.blocks.empty'), text: t('me.blocks.emptyText') }}
        renderItem={(entry) => (
          <ListRow
            title={entry.nickname}
            action={
              <>
                <Button
                  compact
                  variant="quietDanger"
                  title={t('people.report')}
                  onPress={() => setReported(entry)}
                />
                <Button
                  compact
                  variant="quiet"
                  title={t('me.blocks.unblock')}
                  onPress={() => unblock(entry)}
                />
              </>
            }
          />
        )}
      />
      {reported && <ProfileReportSheet member={reported} onClose={() => setReported(null)} />}
    </Screen>
  );
}
