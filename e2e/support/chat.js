import { send } from '../../backend/test/support/chat.js';
import { plainPhoto } from '../../backend/test/support/people.js';
import { openSocket } from '../../backend/test/support/socket.js';
import { button, expect, field } from './fixtures.js';

/** Mei and Hao, who are friends unless `friends` is false. */
export async function pair({ standIn, api }, { friends = true } = {}) {
  const mei = await standIn.member({ nickname: '小美', bio: '喜歡咖啡和爬山' });
  const hao = await standIn.member({ nickname: '阿豪', gender: 'male', bio: 'Coffee, films' });
  if (friends) {
    await api(mei, 'PUT', `/follows/${hao.id}`);
    await api(hao, 'PUT', `/follows/${mei.id}`);
    // Or the news of their friendship would show over the first screen.
    for (const member of [mei, hao]) await api(member, 'POST', '/notifications/read', {});
  }
  return { mei, hao };
}

/** Reads a chat and writes in it, from a device that has no browser. Gives the conversation's id. */
export async function deliver({ standIn, api }, from, to, contents) {
  const { id } = await api(from, 'POST', '/conversations', { memberId: to.id });
  const socket = await openSocket(standIn.address, (await standIn.newSession(from)).accessToken);
  let ack;
  for (const content of contents) {
    ack = await send(socket, id, content);
    expect(ack.state).toBe('sent');
  }
  socket.send({ type: 'message.read', conversationId: id, seq: ack.seq });
  await socket.next('message.read');
  socket.close();
  return id;
}

export const chatWith = (member) => `chats/with/${member.id}`;
export const chatsTab = (page) => page.locator('a[role=tab]', { hasText: 'Chats' });
export const messages = (page) => page.getByTestId('message').filter({ visible: true });
export const message = (page, words) =>
  messages(page).filter({ has: page.getByRole('button', { name: words, exact: true }) });

export async function say(page, words) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
}

export async function sendPhoto(page) {
  const choosing = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await plainPhoto() };
  await (await choosing).setFiles(photo);
  await expect(message(page, 'Photo').last()).toBeVisible();
}

/** Opens a message's menu and chooses from it. */
export async function actOn(page, words, action, role = 'button') {
  await button(page, words).click({ button: 'right' });
  await page
    .getByRole('dialog', { name: 'Message actions' })
    .getByRole(role, { name: action, exact: true })
    .click();
}

export async function chooseFromMenu(page, action) {
  await button(page, 'More').click();
  await page.getByRole('dialog').getByRole('button', { name: action, exact: true }).click();
}
