const { createHash } = require("node:crypto");
const { readFileSync } = require("node:fs");
const esbuild = require("esbuild");
const { transform } = require("jest-expo/jest-preset");

// Jest's transformer. The app goes through Expo's Babel preset, as it does for a phone. Libraries go
// through esbuild where they can, since Babel takes a minute over them on each platform.

/** Flow, native component specs, and mocks that must be hoisted. */
const BABEL_ONLY = /@flow|codegenNative(Component|Commands)<|jest\.mock\(/;
const BY_ESBUILD = /node_modules[\\/](?!@?react-native[\\/])/;

const [babelJest, babelOptions] = transform["\\.[jt]sx?$"];

const hash = (...parts) =>
  createHash("sha1").update(parts.join("\0")).digest("hex");

const toolchain = hash(
  ...["./transform.js", "../../babel.config.js"].map((file) =>
    readFileSync(require.resolve(file)),
  ),
  require("babel-preset-expo/package.json").version,
  esbuild.version,
);

exports.createTransformer = ({ platform }) => {
  const babel = require(babelJest).createTransformer({
    ...babelOptions,
    caller: { ...babelOptions.caller, platform },
  });
  return {
    getCacheKey: (source, path, { instrument }) =>
      hash(toolchain, platform, instrument, path, source),
    process(source, path, options) {
      if (!BY_ESBUILD.test(path) || BABEL_ONLY.test(source))
        return babel.process(source, path, options);
      const { code } = esbuild.transformSync(source, {
        loader: path.match(/\.(tsx?)$/)?.[1] ?? "jsx",
        format: "cjs",
        jsx: "automatic",
        define: { "process.env.EXPO_OS": JSON.stringify(platform) },
        supported: { "dynamic-import": false },
        tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
      });
      return { code };
    },
  };
};
