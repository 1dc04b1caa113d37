#!/bin/bash
# An Xcode build phase. It edits the built Info.plist, never the one in the repository.
set -e
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
cd "$SRCROOT/.."

plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
version=$("$NODE_BINARY" --print "require('./package.json').version")
plutil -replace CFBundleShortVersionString -string "$version" "$plist"
plutil -replace CFBundleVersion -string "$version" "$plist"

# Metro serves a debug build over plain HTTP.
if [[ "$CONFIGURATION" == *Debug* ]]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$plist"
fi
