/** Takes the running app to a screen, as the browser's Back and Forward do, with no reload. */
export const goWithinApp = (page, path) =>
  page.evaluate((address) => {
    history.pushState(null, '', address);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/${path}`);
