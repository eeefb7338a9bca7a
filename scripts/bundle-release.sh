#!/usr/bin/env bash
# Builds both release bundles as Gradle and Xcode would, and compiles them with hermesc.
# Fails if a release bundle contains a module from dev/, or if the debug entry does not bundle.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=build/bundles
case "$(uname -s)" in
  Darwin) hermesc=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermesc=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

# Usage: build_bundle PLATFORM ENTRY_FILE BUNDLE_PATH
build_bundle() {
  npx react-native bundle --platform "$1" --entry-file "$2" --dev false --minify false \
    --bundle-output "$3" --sourcemap-output "$3.map"
}

# Usage: reject_dev_modules SOURCE_MAP_PATH
reject_dev_modules() {
  node - "$1" <<'SCRIPT'
const path = require('node:path');
const { sources } = JSON.parse(require('node:fs').readFileSync(process.argv[2], 'utf8'));
const modulePaths = sources.map(source => path.relative('.', source));
if (!modulePaths.includes('src/App.tsx')) {
  throw new Error(`${process.argv[2]} does not list src/App.tsx, so its paths cannot be checked`);
}
const devPaths = modulePaths.filter(modulePath => modulePath.startsWith('dev/'));
if (devPaths.length > 0) {
  throw new Error(`The release bundle contains ${devPaths.join(', ')}`);
}
SCRIPT
}

rm -rf "$output_directory"
mkdir -p "$output_directory"

for platform in android ios; do
  bundle_path="$output_directory/release.$platform.js"
  build_bundle "$platform" index.js "$bundle_path"
  reject_dev_modules "$bundle_path.map"
  "$hermesc" -emit-binary -O -w -out "$bundle_path.hbc" "$bundle_path"
  echo "$platform: $(wc -c <"$bundle_path.hbc") bytes of Hermes bytecode, nothing from dev/"
done

if [ -f dev/index.js ]; then
  build_bundle android dev/index.js "$output_directory/debug.android.js"
fi
