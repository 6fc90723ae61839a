#!/bin/sh
# Xcode build phase. A Debug build may use HTTP on the local network, for Metro and the development
# server. Every other build keeps the HTTPS-only Info.plist and needs an https:// API_URL.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription \
    -string 'Salonside connects to the development server on your network.' "$info_plist"
  exit
fi

cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"
if ! grep -Eq "^API_URL=[\"']?https://" "$env_file"; then
  echo "error: a $CONFIGURATION build requires an https:// API_URL in $env_file" >&2
  exit 1
fi
