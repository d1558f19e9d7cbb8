#!/bin/sh
# An Xcode build phase: lets debug builds, and no others, reach Metro and the dev server over HTTP.
set -eu

if [ "$CONFIGURATION" = "Debug" ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
