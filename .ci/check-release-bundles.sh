#!/usr/bin/env bash
# Builds the three releases and fails when one contains development code.
set -euo pipefail

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

for platform in android ios; do
  echo "Release bundle for $platform"
  bundle_path="$output_directory/$platform.js"
  npx react-native bundle --platform "$platform" --dev false --minify false --entry-file index.js \
    --bundle-output "$bundle_path" --sourcemap-output "$bundle_path.map"
  node .ci/check-bundle-sources.js "$bundle_path.map"

  if [[ $(uname -m) == x86_64 ]]; then
    node_modules/hermes-compiler/hermesc/linux64-bin/hermesc \
      -emit-binary -O -w -out "$bundle_path.hbc" "$bundle_path"
  else
    echo 'Skipped hermesc: its only Linux build is for x86-64'
  fi
done

echo 'Web edition'
npm run build:web -- --sourcemap hidden
node .ci/check-bundle-sources.js dist/assets/*.js.map
find dist -name '*.map' -delete
