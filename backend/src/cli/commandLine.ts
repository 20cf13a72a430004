import { parseArgs, type ParseArgsConfig } from 'node:util';

import { formatError } from './importReport';
import { ConfigurationError } from '../configurationError';

/** Parses the process's arguments. Prints `usage` for --help and for an invalid argument. */
export function parseCommandLine<Config extends ParseArgsConfig>(config: Config, usage: string) {
  if (process.argv.includes('--help')) {
    console.log(usage);
    process.exit(0);
  }
  try {
    return parseArgs(config);
  } catch (error) {
    throw new ConfigurationError(`${formatError(error)}\n\n${usage}`);
  }
}
