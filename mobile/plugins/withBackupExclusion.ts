import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  IOSConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withPlugins,
} from 'expo/config-plugins';

const withExtractionRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const { projectRoot } = mod.modRequest;
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(projectRoot);
      cpSync(path.join(__dirname, 'android/backup'), resourceDirectory, { recursive: true });
      return mod;
    },
  ]);

/** Since Android 12, `allowBackup="false"` does not prevent a device-to-device transfer. */
const withExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    application.$['android:fullBackupContent'] = 'false';
    return mod;
  });

const withExclusionSourceFile: ConfigPlugin = (config) =>
  IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
    filePath: 'BackupExclusion.swift',
    contents: readFileSync(path.join(__dirname, 'ios/BackupExclusion.swift'), 'utf8'),
    overwrite: true,
  });

const withExclusionAtLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '    excludeAppDataFromBackup()',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'backup-exclusion',
      comment: '//',
    }).contents;
    return mod;
  });

/** Keeps the Dex, the photos and the widget's data out of system backups. */
const withBackupExclusion: ConfigPlugin = (config) =>
  withPlugins(config, [
    withExtractionRulesFile,
    withExtractionRules,
    withExclusionSourceFile,
    withExclusionAtLaunch,
  ]);

export default withBackupExclusion;
