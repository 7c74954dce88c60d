#!/usr/bin/env bash
# Checks android/ and ios/ as far as is possible without the platform SDKs.
set -euo pipefail
tools_directory=${1:?Pass the directory in which .ci/run installed ktlint and the Swift parser}

list_files() { git ls-files -z -- "$@"; }

echo 'Kotlin syntax and style'
JAVA_HOME=/usr CONDA_PREFIX="$tools_directory/ktlint" \
  "$tools_directory/ktlint/bin/ktlint" 'android/app/src/**/*.kt'

echo 'Swift syntax'
list_files '*.swift' |
  NODE_PATH="$tools_directory/swift/node_modules" xargs -0 node .ci/check-swift-syntax.js

echo 'XML syntax'
list_files 'android/*.xml' '*.storyboard' '*.xcscheme' | xargs -0 xmllint --noout

echo 'Property lists'
list_files '*.plist' '*.entitlements' '*.xcprivacy' |
  xargs -0 -n 1 python3 -c 'import plistlib, sys; print(sys.argv[1]); plistlib.load(open(sys.argv[1], "rb"))'

echo 'Android resources'
node .ci/check-android-resources.js

echo 'Xcode project'
node .ci/check-xcode-project.js

echo 'Autolinking and codegen'
node .ci/check-native-modules.js "$tools_directory/codegen"
