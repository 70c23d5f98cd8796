import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TICKET } from '../../../backend/test/support/community';
import { appForTests } from '../support/app';
import { addOneOfEverything } from '../support/everything';
import { phoneFaults } from '../support/phoneFaults';

const { standIn, openApp } = appForTests();

// The app reads the server's address when it is first imported, so nothing of it is imported above.
const app = () => ({
  ...require('../../src/navigation/screenStack'),
  ...require('../../src/services/backend'),
  ...require('../../src/components/console/hooks/useMenuRoute'),
  features: require('../../src/navigation/features').default,
  sections: require('../../src/components/console/sections').default,
});

/** The params of every screen whose path takes any. */
const paramsOf = ({ me, peer, conversation, ...ids }) => ({
  BookVisit: { id: 'tainan' },
  ChatSearch: { conversationId: conversation },
  Conversation: { memberId: peer },
  Event: { id: ids.event },
  Introduction: { id: ids.introduction },
  Legal: { page: 'privacy' },
  MeetingFeedback: { id: ids.introduction },
  Member: { id: peer },
  NewsItem: { id: ids.news },
  Perk: { id: ids.perk },
  Ticket: { id: ids.ticket },
  ConsoleBookings: { id: peer },
  ConsoleCentres: { id: 'taipei' },
  ConsoleEvents: { id: ids.event },
  ConsoleEventsEditor: { id: ids.event },
  ConsoleIntroduction: { id: ids.introduction },
  ConsoleMatchFile: { id: me },
  ConsoleMatchQueue: { id: ids.request },
  ConsoleMembers: { id: me },
  ConsoleNews: { id: ids.news },
  ConsoleNewsEditor: { id: ids.news },
  ConsolePerkQuestions: { id: ids.question },
  ConsolePerks: { id: ids.perk },
  ConsolePerksEditor: { id: ids.perk },
  ConsoleReports: { id: ids.report },
  ConsoleTickets: { id: ids.ticket },
});

/** A screen with an optional param is opened both ways. */
function routesTo({ name, path, tab }, params) {
  if (tab) return [{ name: 'Tabs', state: { routes: [{ name }] } }];
  if (!path.includes(':')) return [{ name }];
  if (!params[name]) throw new Error(`Add ${name} to paramsOf.`);
  return [{ name, params: params[name] }, ...(path.endsWith('?') ? [{ name }] : [])];
}

function watchRequests() {
  const { session } = app();
  const { request } = session;
  const watched = { waiting: 0, refused: [] };
  jest.spyOn(session, 'request').mockImplementation((config) => {
    const answer = request(config);
    watched.waiting++;
    answer
      .catch(({ code }) => watched.refused.push(`${config.url}: ${code}`))
      .finally(() => watched.waiting--);
    return answer;
  });
  return watched;
}

afterEach(() => app().session.request.mockRestore?.());

/** Opens each screen, and each of its panes, until its data is drawn. */
async function openEach(account, screens, ids) {
  const { navigationRef } = app();
  const requests = watchRequests();
  await openApp(account);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));

  async function expectDrawn(name) {
    const awaited = () => requests.waiting || screen.queryAllByLabelText('Loading').length;
    await waitFor(() => expect({ name, awaited: awaited() }).toEqual({ name, awaited: 0 }), {
      interval: 10,
    });
    expect({
      name: navigationRef.getCurrentRoute()?.name,
      refused: requests.refused,
      faults: phoneFaults(screen.toJSON()),
    }).toEqual({ name, refused: [], faults: [] });
  }

  const panes = () =>
    screen.root.findAll(
      ({ type, props }) => type === 'View' && props.role === 'tab' && !props.href,
    );
  for (const declared of screens) {
    for (const route of routesTo(declared, paramsOf(ids))) {
      await act(async () => navigationRef.reset({ routes: [route] }));
      await expectDrawn(declared.name);
      for (let index = 1; index < panes().length; index++) {
        await act(async () => fireEvent.press(panes()[index]));
        await expectDrawn(declared.name);
      }
    }
  }
}

const declaredFor = (audience) => app().screensFor(app().features, audience);

test("every member's screen draws its data", async () => {
  const { member, partner, ids } = await addOneOfEverything(standIn);
  // The feedback form opens only after a meeting.
  for (const side of [member, partner])
    await standIn.api(side, 'POST', `/introductions/${ids.introduction}/answer`, {
      answer: 'accept',
      version: 1,
    });
  await standIn.setClock('2027-03-02T16:00:00+08:00');
  await openEach(member, declaredFor('member'), ids);
});

test("every one of the console's screens draws its data", async () => {
  const { staff, ids } = await addOneOfEverything(standIn);
  const screens = app().sections.flatMap((section) => section.screens);
  screens.push({ name: app().MENU_ROUTE, path: 'console' });
  await openEach(staff, screens, ids);
});

test("every guest's screen draws", () => openEach(null, declaredFor('guest'), {}));

test.each([
  ['newcomer', {}],
  ['suspended', { status: 'suspended' }],
])("every %s's screen draws", async (audience, values) => {
  const account = await standIn.account(values);
  const { id } = await standIn.api(account, 'POST', '/tickets', TICKET);
  await openEach(account, declaredFor(audience), { ticket: id });
});

test('the check for faults finds each kind', () => {
  const node = (type, props, ...children) => ({ type, props, children });
  const sheet = node('Modal', {}, node('TextInput', { style: { fieldSizing: 'content' } }));
  const tree = node(
    'RCTScrollView',
    { 'aria-valuenow': 0.5 },
    '0',
    node('svg', { style: { width: '9em' } }),
    sheet,
  );
  expect(phoneFaults(tree)).toHaveLength(6);
});
