import { build } from "esbuild";
import manifest from "./package.json" with { type: "json" };

await build({
    entryPoints: ["src/main.ts", "src/importWays.ts"],
    outdir: "dist",
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    sourcemap: true,
    // Core is TypeScript source, so it is bundled. Registry packages load from node_modules.
    external: Object.keys(manifest.dependencies).filter((name) => !name.startsWith("@lapwing/")),
    logLevel: "info",
});
