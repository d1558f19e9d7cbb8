#!/bin/sh
# An Xcode build phase: checks a release's API address and packages Firebase's optional config file.
set -eu

if [ "$CONFIGURATION" != "Debug" ]; then
  cd "$SRCROOT/.."
  "$NODE_BINARY" --import tsx scripts/requireApiUrl.ts
fi

resources="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
mkdir -p "$resources"
if [ -f "$SRCROOT/GoogleService-Info.plist" ]; then
  cp "$SRCROOT/GoogleService-Info.plist" "$resources/"
else
  rm -f "$resources/GoogleService-Info.plist"
fi
