#!/bin/sh
# A build phase: puts the editor page and the fonts into the app.
set -eu
app="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH"
PATH="$(dirname "$NODE_BINARY"):$PATH"
cd "$SRCROOT/.."

npm run build:editor
rm -rf "$app/editor"
cp -R dist/editor "$app/editor"

fonts=node_modules/@expo-google-fonts
for weight in 400Regular 500Medium 600SemiBold 700Bold; do
  cp "$fonts/inter/$weight/Inter_$weight.ttf" "$app"
done
cp "$fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf" "$app"
