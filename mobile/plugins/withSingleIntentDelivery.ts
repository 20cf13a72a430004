import { CodeGenerator, type ConfigPlugin, withMainActivity } from 'expo/config-plugins';

const KOTLIN_STATEMENTS = `\
    val isFromHistory = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (isFromHistory || savedInstanceState != null) {
      intent = android.content.Intent.makeMainActivity(componentName)
    }`;

/**
 * Android passes the original intent again when it recreates an activity, for example from the
 * Recents screen. Discarding it keeps a share from being imported twice.
 */
const withSingleIntentDelivery: ConfigPlugin = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: KOTLIN_STATEMENTS,
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      tag: 'single-intent-delivery',
      comment: '//',
    }).contents;
    return mod;
  });

export default withSingleIntentDelivery;
