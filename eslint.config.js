import expo from "eslint-config-expo/flat.js";
import importPlugin from "eslint-plugin-import";
import { defineConfig, globalIgnores } from "eslint/config";
import typescript from "typescript-eslint";
import { hermesGaps, importZones, nativeModules } from "./scripts/lintBoundaries.js";

const tests = ["**/*.test.{ts,tsx}", "**/testing/**", "e2e/**"];
const app = "apps/mobile/src";

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "apps/mobile/{ios,android}", "data*", "example", "test-results"]),
  { files: ["apps/mobile/**"], extends: [expo] },
  { ignores: ["apps/mobile/**"], plugins: { import: importPlugin } },
  { files: ["**/*.{ts,tsx}"], extends: [typescript.configs.strict] },
  {
    files: ["**/*.{ts,tsx}"],
    settings: {
      "import/extensions": [".ts", ".tsx"],
      "import/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
      "import/ignore": ["node_modules"],
      "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } },
    },
    rules: {
      eqeqeq: ["error", "smart"],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: import.meta.dirname, zones: importZones }],
    },
  },
  {
    files: ["packages/core/src/**"],
    ignores: tests,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(?!\\.|zod$|fraction\\.js$)", message: "core is pure: zod and fraction.js only." }] },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "core has no clock: take the time as an argument.",
        },
      ],
    },
  },
  {
    files: ["packages/core/src/**", `${app}/**`],
    ignores: [...tests, "**/*.web.{ts,tsx}"],
    rules: { "no-restricted-properties": ["error", ...hermesGaps], "no-restricted-globals": ["error", "crypto"] },
  },
  {
    files: [`${app}/**`],
    ignores: [...tests, `${app}/device/**`, `${app}/components/lessons/viewers/**`],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: nativeModules, message: "Only device/ and the lesson viewers touch native modules." }] },
      ],
    },
  },
  {
    files: tests,
    rules: {
      "@typescript-eslint/explicit-function-return-type": "off",
      "@typescript-eslint/no-explicit-any": "off",
      "@typescript-eslint/no-non-null-assertion": "off",
      "import/no-restricted-paths": "off",
    },
  },
);
