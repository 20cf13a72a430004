import { parseCommandLine } from './commandLine';
import { runImportCommand } from './importCommand';
import { ConfigurationError, runEntryPoint } from '../configurationError';

const USAGE = `Usage: npm run data:import -- [OPTION…] PATH…

PATH is a file, a gzip, ZIP or tar archive, a directory or an HTTP(S) URL.

  --allow-non-commercial  Also import rows and photos whose licence forbids commercial use
  --download-photos       Download the photos listed in an archive's multimedia table`;

await runEntryPoint(async () => {
  const { values, positionals } = parseCommandLine(
    {
      allowPositionals: true,
      options: {
        'allow-non-commercial': { type: 'boolean' },
        'download-photos': { type: 'boolean' },
      },
    },
    USAGE,
  );
  if (positionals.length === 0) {
    throw new ConfigurationError(USAGE);
  }
  await runImportCommand(positionals, {
    allowNonCommercial: values['allow-non-commercial'],
    downloadPhotos: values['download-photos'],
  });
});
