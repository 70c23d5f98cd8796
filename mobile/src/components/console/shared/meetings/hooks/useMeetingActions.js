import { useTranslation } from 'react-i18next';
import { confirm, showMenu, toastFailure } from '../../../../../services/dialogs';
import { useChangeIntroductionMutation } from '../../../../../store/console/matchmaking';
import { nameOf, namesOf } from '../wording';

export function useMeetingActions(introduction) {
  const { t } = useTranslation();
  const [change, { isLoading }] = useChangeIntroductionMutation();
  const run = (action, data) =>
    change({ id: introduction.id, action, data }).unwrap().catch(toastFailure);
  const agrees = (step, names, danger) =>
    confirm({
      title: t(`matchmaking.${step}.title`, { names }),
      body: t(`matchmaking.${step}.text`),
      confirmLabel: t(`matchmaking.${step}.confirm`),
      danger,
    });

  async function hold() {
    if (await agrees('held', namesOf(introduction))) await run('held');
  }

  function noShow() {
    const absent = introduction.sides.filter(({ arrivedAt }) => !arrivedAt);
    const choice = (names, sides) => ({
      icon: sides.length > 1 ? 'people-outline' : 'person-outline',
      label: names,
      async onPress() {
        if (await agrees('noShow', names, true))
          await run('no-show', { memberIds: sides.map(({ userId }) => userId) });
      },
    });
    const choices = absent.map((side) => choice(nameOf(side.member), [side]));
    if (choices.length === 1) return choices[0].onPress();
    showMenu({
      title: t('matchmaking.noShow.who'),
      actions: [...choices, choice(namesOf(introduction), absent)],
    });
  }

  return {
    isBusy: isLoading,
    hold,
    noShow,
    keepTime: () => run('keep-time'),
    setArrived: (memberId, arrived) => run('arrived', { memberId, arrived }),
  };
}
