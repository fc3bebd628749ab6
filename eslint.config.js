import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/test/**", "e2e/**", "*.config.ts"];

export default defineConfig(
    globalIgnores(["**/dist", "**/.expo", "test-results"]),
    { files: ["apps/mobile/**/*.{ts,tsx}", "dev/app/**/*.{ts,tsx}"], extends: [expoConfig] },
    typescript.configs.strict,
    {
        rules: {
            eqeqeq: "error",
            "@typescript-eslint/consistent-type-imports": "error",
            "no-restricted-syntax": ["error", { selector: "TSEnumDeclaration", message: "Use a union of literals." }],
            "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
            // tsc resolves imports; these rules would parse every dependency again.
            "import/namespace": "off",
            "import/default": "off",
            "import/export": "off",
            "import/no-unresolved": "off",
            "import/no-named-as-default": "off",
            "import/no-named-as-default-member": "off",
        },
    },
    {
        files: ["**/*.{ts,tsx}"],
        ignores: TEST_FILES,
        languageOptions: { parserOptions: { project: ["tsconfig.node.json", "tsconfig.app.json"] } },
        rules: {
            "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
            "@typescript-eslint/no-floating-promises": "error",
            "@typescript-eslint/no-misused-promises": "error",
        },
    },
    {
        files: ["apps/mobile/src/**", "packages/core/src/**"],
        ignores: TEST_FILES,
        rules: {
            "no-restricted-globals": ["error", "window", "document", "localStorage", "Buffer", "crypto"],
            "no-restricted-properties": [
                "error",
                { property: "toSorted", message: "Hermes lacks Array.prototype.toSorted." },
                ...["DisplayNames", "ListFormat", "RelativeTimeFormat", "Segmenter"].map((property) => ({
                    object: "Intl",
                    property,
                    message: "Hermes lacks this constructor.",
                })),
            ],
        },
    },
    {
        files: [...TEST_FILES, "**/*.cjs"],
        rules: { "@typescript-eslint/no-require-imports": "off", "@typescript-eslint/no-non-null-assertion": "off" },
    },
);
