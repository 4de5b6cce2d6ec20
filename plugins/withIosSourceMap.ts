import { appendFileSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { type ConfigPlugin, withDangerousMod } from 'expo/config-plugins';

const EXPORT_LINE = 'export SOURCEMAP_FILE="$DERIVED_FILE_DIR/main.jsbundle.map"';

/**
 * Makes the iOS build write a source map, as Android's does by default. Hermes then leaves its
 * debug tables, about a fifth of the bundle, out of the app.
 */
const withIosSourceMap: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const envPath = path.join(modConfig.modRequest.platformProjectRoot, '.xcode.env');
      if (!readFileSync(envPath, 'utf8').includes(EXPORT_LINE)) {
        appendFileSync(envPath, `\n${EXPORT_LINE}\n`);
      }
      return modConfig;
    },
  ]);

export default withIosSourceMap;
