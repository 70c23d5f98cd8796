import { formatAs, formatDayTime } from '../../../services/format';
import { html } from '../../../services/html';
import { i18n } from '../../../services/language';
import { nameOf, standingOf, timesOf } from '../shared/meetings/wording';

const COLUMNS = ['time', 'room', 'member', 'partner', 'matchmaker', 'standing', 'remarks'];

const guest = ({ member, arrivedAt }) =>
  html`<td>
    ${arrivedAt ? '☑' : '☐'} <b>${nameOf(member)}</b>
    <small>${member?.memberNo}</small>
  </td>`;

const row = (meeting, now) =>
  html`<tr>
    <th>${timesOf(meeting)}</th>
    <td>${meeting.room}</td>
    ${meeting.sides.map(guest)}
    <td>${meeting.owner?.name}</td>
    <td>${standingOf(meeting, now).label}</td>
    <td class="remarks"></td>
  </tr>`;

/** The page for the front desk. Paper lies about, so it holds no contact details, notes or reasons. */
export function daySheet({ centreId, date, items }, now) {
  const title = i18n.t('dayBoard.sheet.title', {
    centre: i18n.t(`centre.${centreId}`),
    date: formatAs(date, 'dayWithYear'),
  });
  const page = html`<!doctype html>
    <html lang="${i18n.language}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          @page {
            margin: 14mm;
          }
          body {
            font:
              10pt/1.35 system-ui,
              sans-serif;
          }
          h1 {
            margin: 0;
            font-size: 16pt;
          }
          table {
            width: 100%;
            border-collapse: collapse;
          }
          tr {
            break-inside: avoid;
          }
          th,
          td {
            padding: 5pt;
            border: 0.5pt solid;
            text-align: left;
            overflow-wrap: anywhere;
          }
          th {
            white-space: nowrap;
          }
          small {
            display: block;
            font-family: monospace;
          }
          .remarks {
            width: 20%;
          }
        </style>
      </head>
      <body>
        <h1>${title}</h1>
        <p>${i18n.t('dayBoard.sheet.printed', { when: formatDayTime(now) })}</p>
        <table>
          <thead>
            <tr>
              ${COLUMNS.map((column) => html`<th>${i18n.t(`dayBoard.sheet.${column}`)}</th>`)}
            </tr>
          </thead>
          <tbody>
            ${items.map((meeting) => row(meeting, now))}
          </tbody>
        </table>
      </body>
    </html>`;
  return page.source;
}
