export const radio = (page, name) => page.getByRole('radio', { name });
export const tile = (page, name) => page.getByRole('checkbox', { name, exact: true });
export const group = (page, name) => page.getByRole('group', { name, exact: true });
export const at = (day, time) => `2027-03-${day}T${time}:00+08:00`;

export const addWoman = (standIn, nickname, more) =>
  standIn.member({ nickname, verified: true, ...more });
export const addMan = (standIn, nickname, more) =>
  addWoman(standIn, nickname, { gender: 'male', ...more });

/** 小美 with a request at the Taipei centre, a matchmaker, and a quick way to propose for her. */
export async function addDesk({ standIn, api }, her) {
  const mei = await addWoman(standIn, '小美', her);
  const staff = await standIn.employee('staff');
  const request = await api(mei, 'POST', '/match-requests', { centreId: 'taipei' });
  const propose = (partner, when, more) =>
    api(staff, 'POST', '/staff/introductions', {
      requestId: request.id,
      partnerId: partner.id,
      centreId: 'taipei',
      at: when,
      room: 'A',
      ...more,
    });
  const accept = (member, { id }) =>
    api(member, 'POST', `/introductions/${id}/answer`, { answer: 'accept', version: 1 });
  async function confirm(partner, when) {
    const meeting = await propose(partner, when);
    for (const member of [mei, partner]) await accept(member, meeting);
    return meeting;
  }
  return { mei, staff, request, propose, accept, confirm };
}
