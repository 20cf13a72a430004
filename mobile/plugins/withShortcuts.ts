import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  IOSConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';

const withAppIntents: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: 'SpoorbookIntents.swift',
    contents: readFileSync(path.join(__dirname, 'ios/SpoorbookIntents.swift'), 'utf8'),
    overwrite: true,
  });

const withShortcutResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const applicationId = mod.android?.package;
      if (applicationId === undefined) {
        throw new Error('android.package must be set in the app config');
      }
      const { projectRoot } = mod.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      cpSync(path.join(__dirname, 'android/shortcuts'), resourceDirectory, { recursive: true });

      // Gradle expands this placeholder only in manifests.
      const shortcutsPath = path.join(resourceDirectory, 'xml/shortcuts.xml');
      const template = readFileSync(shortcutsPath, 'utf8');
      writeFileSync(shortcutsPath, template.replaceAll('${applicationId}', applicationId));
      return mod;
    },
  ]);

const withShortcutMetadata: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults), {
      'meta-data': [
        { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
      ],
    });
    return mod;
  });

/** Adds "Identify a photo" and "Show my Dex" as App Intents, App Actions and launcher shortcuts. */
const withShortcuts: ConfigPlugin = (config) =>
  withPlugins(config, [withAppIntents, withShortcutResources, withShortcutMetadata]);

export default withShortcuts;
