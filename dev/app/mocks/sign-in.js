const FRAME_STYLE =
  'position: fixed; inset: 0; width: 100%; height: 100%; border: 0; z-index: 10000; ' +
  'color-scheme: light dark; background: Canvas';

/** A full-screen frame in place of the system browser. The mock return page posts its address. */
export const createMockSignIn = () => ({
  openAuthSession: (startUrl) =>
    new Promise((resolve) => {
      const frame = document.createElement('iframe');
      Object.assign(frame, { src: startUrl, title: 'Bejelentkezés', style: FRAME_STYLE });
      window.addEventListener('message', function handleMessage({ source, data }) {
        if (source !== frame.contentWindow) return;
        window.removeEventListener('message', handleMessage);
        frame.remove();
        resolve(data.url);
      });
      document.body.append(frame);
    }),
});
