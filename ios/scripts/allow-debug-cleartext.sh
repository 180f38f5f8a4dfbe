#!/bin/bash
# Lets a debug build reach Metro and the development server, which use plain HTTP.
set -e
[[ "$CONFIGURATION" = Debug ]] || exit 0

plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
  "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
