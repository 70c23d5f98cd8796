/** What the chat must know of the screens: which threads are open, and which is being looked at. */
export function createScreens({ session, threads, sync, isRunning }) {
  let isAppActive = true;

  async function lookUp(thread) {
    try {
      const { member, opening, newChatsLeft, newChatsLimit } = await session.request({
        url: `/members/${thread.memberId}/conversation`,
      });
      if (!isRunning() || thread.conversation()) return;
      if (opening) {
        thread.receiveCatchUp(opening);
        // For whatever was sent while that was on its way, and before the socket was up.
        return await sync.catchUp([opening.conversation.id]);
      }
      const newChats = { left: newChatsLeft, limit: newChatsLimit };
      thread.setScreen(
        { isOpening: false },
        { member, newChats, isLoaded: true, isGone: false, failure: null },
      );
      threads.keepUnstarted(thread);
    } catch (failure) {
      if (failure.status === 404) threads.hide(thread);
      else thread.publish({ failure });
    }
  }

  const refresh = (thread) =>
    thread.conversation() ? sync.catchUp([thread.conversation().id]) : lookUp(thread);

  const mounted = () => threads.all().filter((thread) => thread.screen.mounted);

  const controls = {
    refresh,

    /** While a screen for the thread exists. Gives a function to call when it goes. */
    open(thread) {
      thread.renewAddresses();
      const opening = {
        mounted: thread.screen.mounted + 1,
        isOpening: true,
        isFollowing: true,
        seeking: null,
      };
      thread.setScreen(opening, { firstUnread: null, sought: null, pagingFailure: null });
      refresh(thread);
      return () => {
        const closed = { firstUnread: null, sought: null };
        thread.setScreen({ mounted: thread.screen.mounted - 1 }, closed);
      };
    },

    /** While that screen is in front. Gives a function to call when it no longer is. */
    focus(thread) {
      thread.setScreen({ isFocused: true });
      return () => {
        thread.setScreen({ isFocused: false });
        if (thread.view.get().isGone) threads.hide(thread);
      };
    },

    /** Nothing is marked read while the app is in the background. */
    setAppActive(isActive) {
      isAppActive = isActive;
      mounted().forEach((thread) => thread.publish());
    },

    /** Loads listed conversations that are not held yet, so that they open at once, and offline too. */
    preload(summaries) {
      const missing = summaries.filter(({ id }) => !threads.ofConversation(id));
      missing.forEach((summary) => threads.withMember(summary.memberId).introduce(summary));
      if (missing.length > 0) sync.catchUp(missing.map(({ id }) => id));
    },

    /** The other member's id, which a search result lacks once they have left. */
    async memberIn(conversationId) {
      if (!threads.ofConversation(conversationId)) await sync.catchUp([conversationId]);
      return threads.ofConversation(conversationId)?.memberId;
    },
  };

  return {
    controls,
    isAppActive: () => isAppActive,
    lookUpMissing: () => mounted().forEach((thread) => thread.conversation() || lookUp(thread)),
  };
}
