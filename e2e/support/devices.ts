import { API_URL, PREVIEW_URL } from "./environment";

export const PHONE_CONTEXT = {
  baseURL: PREVIEW_URL,
  viewport: { width: 390, height: 800 },
  hasTouch: true,
};

export const WEB_CONTEXT = { baseURL: API_URL, viewport: { width: 1280, height: 800 } };

export const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
export const LANDSCAPE_PHONE_VIEWPORT = { width: 800, height: 390 };
