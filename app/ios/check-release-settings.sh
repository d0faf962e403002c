#!/bin/sh
# An Xcode build phase. It reads the header that react-native-config has just
# written, and so judges the very value that goes into the app.
[ "$CONFIGURATION" = Debug ] && exit 0

if ! grep -qE '^#define SERVER_URL +https://[^/ ]' "$BUILD_DIR/GeneratedInfoPlistDotEnv.h"; then
  echo 'error: A release needs SERVER_URL=https://... in app/.env' >&2
  exit 1
fi
