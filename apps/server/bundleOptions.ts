import type { BuildOptions } from "esbuild";
import manifest from "./package.json" with { type: "json" };

export const BUNDLE_OPTIONS: BuildOptions = {
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    sourcemap: true,
    // Core is TypeScript source, so it is bundled. Registry packages load from node_modules.
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith("@lapwing/")),
};
