#!/bin/bash
# An Xcode build phase. It tells a release as React Native's bundling phase does.
set -e
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
cd "$SRCROOT/.."

if [[ "$CONFIGURATION" == *Debug* ]]; then
  "$NODE_BINARY" --import tsx pipeline/cli/dataset.ts
else
  "$NODE_BINARY" --import tsx scripts/guardRelease.ts
fi
