import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

import openApi from "../server/openapi.json" with { type: "json" };
import { createDesignTokensPlugin } from "./plugins/designTokens.ts";

const apiUrl = process.env.API_URL ?? "http://localhost:8000";
const apiPrefixes = new Set(Object.keys(openApi.paths).map((path) => path.split("/")[1]));

export default defineConfig({
  plugins: [react(), createDesignTokensPlugin()],
  build: {
    // An inlined font would be a data: URL, which the Content-Security-Policy blocks.
    assetsInlineLimit: 0,
    // Pages are not split from each other, so that all of them open while offline.
    rolldownOptions: {
      output: {
        codeSplitting: {
          groups: [{ name: "react", test: /node_modules[\\/]react(-dom|-router)?[\\/]/ }],
        },
      },
    },
  },
  server: {
    port: 5173,
    strictPort: true,
    proxy: {
      [`^/(${[...apiPrefixes].join("|")})([/?]|$)`]: apiUrl,
      "^/live$": { target: apiUrl, ws: true },
    },
  },
});
