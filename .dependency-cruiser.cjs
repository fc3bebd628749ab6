const TEST_PATH = "\\.test\\.tsx?$|/test/";
const MOBILE = "^apps/mobile/src";
/** Each layer may import only the layers after it. */
const MOBILE_LAYERS = ["navigation", "features", "components", "hooks", "store", "services", "adapters"];

module.exports = {
    forbidden: [
        { name: "no-cycle", from: {}, to: { circular: true } },
        { name: "no-dev-in-product", from: { path: "^(apps|packages)/", pathNot: TEST_PATH }, to: { path: "^dev/" } },
        {
            name: "no-import-between-apps",
            from: { path: "^apps/([^/]+)/", pathNot: TEST_PATH },
            to: { path: "^apps/", pathNot: "^apps/$1/" },
        },
        { name: "no-app-in-core", from: { path: "^packages/" }, to: { path: "^apps/|node_modules/react" } },
        {
            name: "no-node-in-core",
            from: { path: "^packages/", pathNot: TEST_PATH },
            to: { dependencyTypes: ["core"] },
        },
        {
            name: "native-adapters-only-from-entry",
            from: { path: MOBILE, pathNot: `${MOBILE}/adapters/native/|${TEST_PATH}` },
            to: { path: `${MOBILE}/adapters/native/` },
        },
        ...MOBILE_LAYERS.slice(1).map((layer, index) => ({
            name: `no-upward-import-from-${layer}`,
            from: { path: `${MOBILE}/${layer}/`, pathNot: TEST_PATH },
            to: { path: `${MOBILE}/(${MOBILE_LAYERS.slice(0, index + 1).join("|")})/` },
        })),
    ].map((rule) => ({ severity: "error", ...rule })),
    options: {
        doNotFollow: { path: "node_modules" },
        exclude: { path: "^(apps/[^/]+|dev)/dist/" },
        tsPreCompilationDeps: true,
        enhancedResolveOptions: { exportsFields: ["exports"], conditionNames: ["import", "require", "default"] },
    },
};
