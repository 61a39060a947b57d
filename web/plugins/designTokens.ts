import type * as DesignModule from "@sayline/core/design";
import { runnerImport, type Plugin } from "vite";

type Design = typeof DesignModule;

const MODULE_ID = "virtual:design-tokens.css";
const RESOLVED_MODULE_ID = `\0${MODULE_ID}`;
const ROOT_FONT_SIZE_PX = 16;
const SECTION_NAMES: DesignModule.SectionName[] = ["live", "conversation", "file"];

const toKebabCase = (name: string) => name.replace(/[A-Z]/g, "-$&").toLowerCase();

/** Flattens `{live: {onStrong: x}}` to `--live-on-strong: x;`. */
function formatVariables(tokens: object, prefix = "-"): string {
  return Object.entries(tokens)
    .map(([key, value]) => {
      const name = `${prefix}-${toKebabCase(key)}`;
      return typeof value === "object" ? formatVariables(value, name) : `${name}: ${value};`;
    })
    .join("\n");
}

function mapValues(tokens: object, format: (value: number, key: string) => string) {
  return Object.fromEntries(
    Object.entries(tokens).map(([key, value]) => [key, format(value, key)]),
  );
}

/** Points `--section-*` at one colour family, for the elements under `data-section`. */
function formatSectionRule(name: string, colors: DesignModule.SectionColors): string {
  const section = mapValues(colors, (_, key) => `var(--${name}-${toKebabCase(key)})`);
  return `[data-section="${name}"] { ${formatVariables({ section })} }`;
}

function formatStylesheet({ fontSizes, MIN_TOUCH_TARGET, palettes, radii }: Design): string {
  const sizes = {
    radius: mapValues(radii, (value) => `${value}px`),
    font: mapValues(fontSizes, (value) => `${value / ROOT_FONT_SIZE_PX}rem`),
    touchTarget: `${MIN_TOUCH_TARGET}px`,
  };
  return [
    `:root { ${formatVariables(sizes)} ${formatVariables(palettes.light)} }`,
    `@media (prefers-color-scheme: dark) { :root { ${formatVariables(palettes.dark)} } }`,
    ...SECTION_NAMES.map((name) => formatSectionRule(name, palettes.light[name])),
  ].join("\n");
}

/** Serves the design tokens of packages/core as a stylesheet of CSS variables. */
export function createDesignTokensPlugin(): Plugin {
  return {
    name: "design-tokens",
    resolveId: (id) => (id === MODULE_ID ? RESOLVED_MODULE_ID : null),
    async load(id) {
      if (id !== RESOLVED_MODULE_ID) return null;
      // Core is TypeScript source, which Node cannot import by itself.
      const { module, dependencies } = await runnerImport<Design>("@sayline/core/design", {
        environments: { inline: { resolve: { noExternal: ["@sayline/core"] } } },
      });
      dependencies.forEach((path) => this.addWatchFile(path));
      return formatStylesheet(module);
    },
  };
}
