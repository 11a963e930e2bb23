/** For a browser that never reports the end of printing. */
const REMOVE_AFTER_MS = 5 * 60_000;

/** Opens the print dialog, which can save a PDF, on a frame that holds this page and nothing of the app. */
export function offerAsPdf(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-modals', 'allow-same-origin');
  frame.setAttribute('aria-hidden', 'true');
  frame.tabIndex = -1;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.onload = () => {
      const remove = () => frame.remove();
      frame.contentWindow?.addEventListener('afterprint', () =>
        setTimeout(remove),
      );
      frame.contentWindow?.print();
      setTimeout(remove, REMOVE_AFTER_MS);
      resolve();
    };
    document.body.append(frame);
  });
}
