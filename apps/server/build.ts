import { build } from "esbuild";
import { BUNDLE_OPTIONS } from "./bundleOptions";

await build({ ...BUNDLE_OPTIONS, entryPoints: ["src/main.ts", "src/importWays.ts"], outdir: "dist", logLevel: "info" });
