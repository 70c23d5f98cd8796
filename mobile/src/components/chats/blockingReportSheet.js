import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import CheckRow from '../layout/checkRow';
import ReportSheet from '../people/reportSheet';
import { useChat } from './hooks/useChat';

/** A report that can block as well. `block` is whether that starts ticked. */
export default function BlockingReportSheet({
  memberId,
  block: isSuggested = false,
  onReport,
  onBlocked,
  children,
  ...sheet
}) {
  const { t } = useTranslation();
  const chat = useChat();
  const [block, setBlock] = useState(isSuggested);

  async function send(report) {
    await onReport({ ...report, block });
    if (!block) return;
    chat.forget(memberId);
    onBlocked?.();
  }

  return (
    <ReportSheet onReport={send} {...sheet}>
      {children}
      <CheckRow
        label={t('chat.alsoBlock', { nickname: sheet.nickname })}
        value={block}
        onChange={setBlock}
      />
    </ReportSheet>
  );
}
