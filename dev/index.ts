/** The preview's entry point: the phone app in a browser, with stand-ins for the device. */
import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "@/App";
import type { AppServices } from "@/services/ServicesContext";

import { createPlatformServices } from "../web/src/services/platformServices";
import { createPreviewLiveServices } from "./live/createPreviewLiveServices";
import { createPreviewMediaServices } from "./media/createPreviewMediaServices";

const apiUrl =
  new URLSearchParams(location.search).get("apiUrl") ?? `http://${location.hostname}:8000`;

const services: AppServices = {
  platform: createPlatformServices(apiUrl),
  live: createPreviewLiveServices(),
  media: createPreviewMediaServices(),
};

registerRootComponent(() => createElement(App, { services }));
