import { text } from './fields.js';
import { searchForm } from './text.js';

export const NICKNAME_LENGTH = { min: 2, max: 20 };

const STAFF_WORDS =
  /客服|官方|管理[員员]|[紅红]娘|系[統统](通知|公告|[訊讯消]息)|工作人[員员]|[認认][證证]中心|[單单]身[認认][證证]|小[編编]|前[會会][員员]|verifiedsingles|formermember|customer(service|support|care)|matchmaker|moderator|administrator/;
const STAFF_WORDS_ALONE =
  /(^|[^a-z])(admin|staff|support|official|system)([^a-z]|$)|^(admin|staff|support|official|system)\d*$/;
const BADGE_LOOKALIKES = /[✓✔☑✅]/u;

function posesAsStaff(nickname) {
  const spelled = searchForm(nickname);
  const lettersOnly = spelled.replace(/[^\p{L}\p{N}]/gu, '');
  return (
    STAFF_WORDS.test(lettersOnly) ||
    STAFF_WORDS_ALONE.test(spelled) ||
    STAFF_WORDS_ALONE.test(lettersOnly) ||
    BADGE_LOOKALIKES.test(nickname)
  );
}

// Line breaks and direction overrides would let a name disturb the rows around it.
const isOneVisibleLine = (nickname) =>
  !/[\p{Cc}\u2028-\u202e\u2066-\u2069]/u.test(nickname) &&
  /[^\p{Default_Ignorable_Code_Point}\s]/u.test(nickname);

export const nickname = text(NICKNAME_LENGTH)
  .refine(isOneVisibleLine, 'unreadable')
  .refine((value) => !posesAsStaff(value), 'posesAsStaff');
