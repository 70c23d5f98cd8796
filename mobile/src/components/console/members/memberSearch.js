import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { itemsOf } from '../../../store/api';
import { useMemberSearchInfiniteQuery } from '../../../store/console/records';
import { useDebounced } from '../../layout/hooks/useDebounced';
import { useIsWide } from '../../layout/hooks/useIsWide';
import PagedList from '../../layout/pagedList';
import Screen from '../../layout/screen';
import Stack from '../../layout/stack';
import TextField from '../../layout/textField';
import RecordRow from '../shared/records/recordRow';

/** `asked` is searched for at once, as if it had been scanned. */
export default function MemberSearch({ asked, selectedId, select }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(asked ?? '');
  const [entered, setEntered] = useState(asked ? { text: asked } : null);
  const settled = useDebounced(typed);
  const q = (entered?.text === typed ? typed : settled).trim();
  const query = useMemberSearchInfiniteQuery({ q });
  const input = useRef(null);

  // A scanner ends with Enter, which opens the only match.
  const matches = itemsOf(query);
  const onlyId = entered?.text.trim() === q && matches.length === 1 && matches[0].id;
  const opened = useRef(null);
  useEffect(() => {
    if (!onlyId || opened.current === entered) return;
    opened.current = entered;
    select(onlyId);
  }, [onlyId, entered, select]);

  function enter({ nativeEvent: { text } }) {
    setEntered({ text });
    // At a desk's browser, the next scan then replaces this one.
    input.current.select?.();
  }

  return (
    <Screen title={t('records.title')}>
      <Stack padding="lg">
        <TextField
          ref={input}
          label={t('records.search')}
          placeholder={t('records.searchHint')}
          value={typed}
          onChange={setTyped}
          onSubmitEditing={enter}
          autoFocus={useIsWide() && !asked && !selectedId}
          autoCapitalize="none"
          autoCorrect={false}
          blurOnSubmit={false}
          enterKeyHint="search"
        />
      </Stack>
      <PagedList
        query={query}
        extraData={selectedId}
        renderItem={(member) => (
          <RecordRow
            member={member}
            selected={member.id === selectedId}
            onPress={() => select(member.id)}
          />
        )}
        empty={{ icon: 'search', title: t('records.nobody'), text: t('records.nobodyText') }}
      />
    </Screen>
  );
}
