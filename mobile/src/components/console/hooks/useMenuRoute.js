import { useEffect } from 'react';
import { useMe } from '../../../store/me';
import { sectionsFor } from '../sectionsFor';

export const MENU_ROUTE = 'Console';

/** The menu is the foot of the stack on a phone. Beside a sidebar it goes, and the first section opens. */
export function useMenuRoute({ state, navigation, isWide }) {
  const firstSection = sectionsFor(useMe().user)[0].screens[0].name;
  useEffect(() => {
    const [foot, ...above] = state.routes;
    if ((foot.name === MENU_ROUTE) !== isWide) return;
    const withoutMenu = above.length > 0 ? above : [{ name: firstSection }];
    const routes = isWide ? withoutMenu : [{ name: MENU_ROUTE }, ...state.routes];
    navigation.reset({ index: routes.length - 1, routes });
  }, [state, navigation, isWide, firstSection]);
}
