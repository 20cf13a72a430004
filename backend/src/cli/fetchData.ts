import { parseCommandLine } from './commandLine';
import { runImportCommand } from './importCommand';
import { runEntryPoint } from '../configurationError';

const DOWNLOAD_URLS = [
  'https://www.itis.gov/downloads/itisMySQLTables.tar.gz',
  'https://genomics.senescence.info/species/dataset.zip',
  'https://esapubs.org/archive/ecol/E096/269/Data_Files/Amniote_Database_Aug_2015.csv',
  'https://esapubs.org/archive/ecol/E095/178/BirdFuncDat.txt',
  'https://esapubs.org/archive/ecol/E095/178/MamFuncDat.txt',
];

const USAGE = `Usage: npm run data:fetch [-- --mirror URL]

Downloads and imports:
${DOWNLOAD_URLS.map((url) => `  ${url}`).join('\n')}

  --mirror URL  Download files of the same names from this directory instead`;

function getMirroredUrl(url: string, mirrorUrl: string): string {
  return mirrorUrl.replace(/\/$/, '') + url.slice(url.lastIndexOf('/'));
}

await runEntryPoint(async () => {
  const { mirror } = parseCommandLine({ options: { mirror: { type: 'string' } } }, USAGE).values;
  await runImportCommand(
    mirror === undefined ? DOWNLOAD_URLS : DOWNLOAD_URLS.map((url) => getMirroredUrl(url, mirror)),
  );
});
