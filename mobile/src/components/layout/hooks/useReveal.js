import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { space } from '../../../theme';

/** A ref to the ScrollView around a form. */
export const Scroller = createContext(null);

/** Gives a ref for a view that cannot take the focus, and makes `ref.focus()` scroll to it. */
export function useReveal(ref) {
  const scroller = useContext(Scroller);
  const view = useRef(null);
  useImperativeHandle(ref, () => ({
    focus() {
      const scroll = scroller?.current;
      if (!scroll) return;
      view.current.measureLayout(scroll.getInnerViewRef(), (_, top) =>
        scroll.scrollTo({ y: top - space.lg }),
      );
    },
  }));
  return view;
}
