import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

import openApi from "../server/openapi.json";
import { createDesignTokensPlugin } from "./plugins/designTokens";

const apiUrl = process.env.API_URL ?? "http://localhost:8000";
const apiPrefixes = new Set(Object.keys(openApi.paths).map((path) => path.split("/")[1]));

export default defineConfig({
  plugins: [react(), createDesignTokensPlugin()],
  // The Content-Security-Policy allows no data: URLs.
  build: { assetsInlineLimit: 0 },
  server: {
    port: 5173,
    strictPort: true,
    proxy: {
      [`^/(${[...apiPrefixes].join("|")})([/?]|$)`]: apiUrl,
      "^/live$": { target: apiUrl, ws: true },
    },
  },
});
