const OVERLAY_STYLE =
  "position: fixed; inset: 0; z-index: 9999; display: flex; flex-direction: column; background: white";

/** Shows an authorisation in a frame. The dev server's /dev/browser-return page posts the result. */
export const browser = {
  openUrl: async (url) => void window.open(url, "_blank", "noopener"),

  openAppSettings: async () => window.alert("A phone opens its settings here."),

  createReturnUrl: (path) =>
    `${globalThis.stringlineApiUrl ?? process.env.EXPO_PUBLIC_API_URL}/dev/browser-return/${path}`,

  openAuthSession(url, returnUrl) {
    const overlay = Object.assign(document.createElement("div"), { style: OVERLAY_STYLE });
    const closeButton = Object.assign(document.createElement("button"), {
      textContent: "Close browser",
      style: "padding: 14px",
    });
    const frame = Object.assign(document.createElement("iframe"), {
      src: url,
      title: "System browser",
      style: "flex: 1; border: 0",
    });
    overlay.append(closeButton, frame);
    document.body.append(overlay);

    return new Promise((resolve) => {
      function finishSession(resultUrl) {
        window.removeEventListener("message", handleMessage);
        overlay.remove();
        resolve(resultUrl);
      }
      function handleMessage({ source, data }) {
        if (source === frame.contentWindow && data?.authResultUrl?.startsWith(returnUrl))
          finishSession(data.authResultUrl);
      }
      window.addEventListener("message", handleMessage);
      closeButton.addEventListener("click", () => finishSession(null));
    });
  },
};
