export { LivePage } from "./LivePage";
export { WebLiveProvider } from "./WebLiveProvider";
