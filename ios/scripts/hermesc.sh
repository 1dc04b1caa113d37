#!/bin/bash
# React Native's bundling phase takes a compiler's path, but no flags. app/build.gradle passes the same one.
exec "$SRCROOT/../node_modules/hermes-compiler/hermesc/osx-bin/hermesc" -fstrip-function-names "$@"
