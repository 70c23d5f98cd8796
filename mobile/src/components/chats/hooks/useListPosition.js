import { useEffect, useEffectEvent, useRef, useState } from 'react';

const NEAR_END = 24;

/**
 * Keeps a conversation's list at its end while the reader is there, whatever grows or shrinks, and
 * brings the unread divider or a sought message into view.
 */
export function useListPosition(thread, { sought, jumps, hasNewer }, rows) {
  const list = useRef(null);
  const last = useRef({ offset: 0, height: 0 });
  const [isAway, setAway] = useState(false);
  const [laidOutJumps, setLaidOutJumps] = useState(null);
  const isLaidOut = laidOutJumps === jumps;

  function follow(isFollowing) {
    setAway(!isFollowing);
    if (thread.screen.isFollowing !== isFollowing) thread.setScreen({ isFollowing });
  }

  const isNearEnd = (offset, height, visible) =>
    height - offset - visible < NEAR_END && !thread.view.get().hasNewer;

  function onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const current = { offset: contentOffset.y, height: contentSize.height };
    // Rows also move when the content changes; only the reader's own scrolling ends the following.
    const movedUp = current.offset < last.current.offset && current.height >= last.current.height;
    last.current = current;
    if (isNearEnd(current.offset, current.height, layoutMeasurement.height)) follow(true);
    else if (movedUp) follow(false);
  }

  function keepAtEnd() {
    if (thread.screen.isFollowing && !thread.view.get().hasNewer)
      list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  const targetIndex = rows.findIndex(({ message }) => sought && message.seq === sought.seq);

  const showTarget = useEffectEvent(async () => {
    const shown = list.current;
    if (targetIndex < 0) return;
    thread.setScreen({ isFollowing: false });
    await shown.scrollToIndex({ index: targetIndex, viewPosition: sought.isUnread ? 0 : 0.4 });
    if (!list.current || thread.view.get().sought !== sought) return;
    const height = shown.getChildContainerDimensions().height + shown.getFirstItemOffset();
    const isAtEnd = isNearEnd(
      shown.getAbsoluteLastScrollOffset(),
      height,
      shown.getWindowSize().height,
    );
    follow(isAtEnd || thread.screen.isFollowing);
    keepAtEnd();
  });

  useEffect(() => {
    if (isLaidOut && sought) showTarget();
  }, [isLaidOut, sought]);

  // Sending a message also returns to the end.
  useEffect(keepAtEnd);

  return {
    showsJump: isAway || hasNewer,
    listProps: {
      ref: list,
      initialScrollIndex: targetIndex < 0 ? undefined : targetIndex,
      onScroll,
      onLoad: () => setLaidOutJumps(jumps),
      onContentSizeChange: keepAtEnd,
    },
    keepAtEnd,
  };
}
