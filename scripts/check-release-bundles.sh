#!/usr/bin/env bash
# Builds the parts of an iOS and an Android release that need no platform SDK: the Metro bundles,
# their Hermes bytecode and the native code that codegen derives from the TurboModule specs.
set -euo pipefail
cd "$(dirname "$0")/.."

readonly OUTPUT_DIRECTORY=build/release
readonly MAX_BYTECODE_BYTES=6000000

exit_with_error() {
  echo "$1" >&2
  exit 1
}

run_hermes_compiler() {
  local binary_directory=node_modules/hermes-compiler/hermesc
  case "$(uname -sm)" in
    Darwin*) "$binary_directory/osx-bin/hermesc" "$@" ;;
    "Linux x86_64") "$binary_directory/linux64-bin/hermesc" "$@" ;;
    # The package has no Linux binary for other architectures.
    *) qemu-x86_64 "$binary_directory/linux64-bin/hermesc" "$@" ;;
  esac
}

# Prints the files under dev/ that the indexed source map $1 lists.
list_dev_sources() {
  node --eval '
    const { sections } = JSON.parse(fs.readFileSync(process.argv[1], "utf8"));
    const sources = sections.flatMap(section => section.map.sources);
    const relativePaths = sources.map(source => path.relative(".", source));
    console.log(relativePaths.filter(source => source.startsWith("dev/")).join(" "));
  ' "$1"
}

check_bundle() {
  local platform=$1
  local bundle_path=$OUTPUT_DIRECTORY/$platform.js
  local bytecode_path=$OUTPUT_DIRECTORY/$platform.hbc
  local dev_sources byte_count

  npx react-native bundle --platform "$platform" --entry-file index.js --dev false --minify false \
    --bundle-output "$bundle_path" --sourcemap-output "$bundle_path.map" \
    --assets-dest "$OUTPUT_DIRECTORY/$platform-assets"

  dev_sources=$(list_dev_sources "$bundle_path.map")
  if [[ -n $dev_sources ]]; then
    exit_with_error "$bundle_path contains development files: $dev_sources"
  fi

  run_hermes_compiler -emit-binary -O -w -output-source-map -out "$bytecode_path" "$bundle_path"
  byte_count=$(($(wc -c <"$bytecode_path")))
  if ((byte_count > MAX_BYTECODE_BYTES)); then
    exit_with_error "$bytecode_path has $byte_count bytes, above MAX_BYTECODE_BYTES=$MAX_BYTECODE_BYTES"
  fi
  echo "$bytecode_path: $byte_count bytes"
}

rm -rf "$OUTPUT_DIRECTORY"
mkdir -p "$OUTPUT_DIRECTORY"
check_bundle ios
check_bundle android
npx react-native codegen --platform all --outputPath "$OUTPUT_DIRECTORY/codegen"
