import { createStore } from "zustand/vanilla";

declare global {
  interface Window {
    documentPictureInPicture?: {
      requestWindow(options: { width: number; height: number }): Promise<Window>;
    };
  }
}

const INITIAL_SIZE = { width: 640, height: 300 };

/** The always-on-top window of the Document Picture-in-Picture API. */
export class FloatingWindow {
  readonly store = createStore<{ openWindow: Window | null }>(() => ({ openWindow: null }));

  /** Requires a user gesture. Returns false if the browser lacks the API. */
  async open(): Promise<boolean> {
    const openWindow = await window.documentPictureInPicture?.requestWindow(INITIAL_SIZE);
    if (!openWindow) return false;

    const styleSheets = document.querySelectorAll('link[rel="stylesheet"], style');
    openWindow.document.head.append(...[...styleSheets].map((sheet) => sheet.cloneNode(true)));
    openWindow.document.title = "Sayline captions";
    openWindow.document.documentElement.lang = document.documentElement.lang;
    openWindow.addEventListener("pagehide", () => this.store.setState({ openWindow: null }));
    this.store.setState({ openWindow });
    return true;
  }

  close(): void {
    this.store.getState().openWindow?.close();
  }
}
