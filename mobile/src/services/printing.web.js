/** expo-print would print the app's own page, so this prints a frame in which no script can run. */
export function printPage(html) {
  const frame = Object.assign(document.createElement('iframe'), { id: 'printed', srcdoc: html });
  frame.sandbox = 'allow-modals allow-same-origin';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  document.getElementById(frame.id)?.remove();
  return new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  }).then(() => {
    frame.contentWindow.onafterprint = () => frame.remove();
    frame.contentWindow.print();
  });
}
