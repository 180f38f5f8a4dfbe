#!/bin/bash
# The first build phase: stops a release build that has no valid server address.
set -e
[[ "$CONFIGURATION" = Debug ]] && exit 0

source "$SRCROOT/.xcode.env"
[[ -f "$SRCROOT/.xcode.env.local" ]] && source "$SRCROOT/.xcode.env.local"

cd "$SRCROOT/.."
"$NODE_BINARY" --import tsx scripts/checkReleaseConfig.ts
