import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { DATASET_KEY, formatDownload, importFile, importRecords } from './support/downloads';
import { getRecords, setUpRecordsApp } from './support/requests';

const testApp = setUpRecordsApp();

const DATASET_URL = `https://www.gbif.org/dataset/${DATASET_KEY}`;
const ONE_RECORD_IN_BERLIN = {
  points: [{ lat: 52.5, lon: 13.4, count: 1 }],
  yearRange: { from: 2020, to: 2020 },
};

function createZip(textByPath: Record<string, string>): Uint8Array {
  return zipSync(
    Object.fromEntries(Object.entries(textByPath).map(([name, text]) => [name, strToU8(text)])),
  );
}

/** Returns a Darwin Core Archive whose meta.xml declares the columns of the header of `core`. */
function createArchive(core: string, otherFiles: Record<string, string>): Uint8Array {
  const fields = core
    .slice(0, core.indexOf('\n'))
    .split('\t')
    .map((term, index) => `<field index="${index}" term="http://rs.tdwg.org/dwc/terms/${term}"/>`);
  const descriptor = `<archive xmlns="http://rs.tdwg.org/dwc/text/">
    <core fieldsTerminatedBy="\\t" fieldsEnclosedBy="" ignoreHeaderLines="1"
      rowType="http://rs.tdwg.org/dwc/terms/Occurrence">
      <files><location>occurrence.txt</location></files><id index="0"/>${fields.join('')}
    </core></archive>`;
  return createZip({ 'meta.xml': descriptor, 'occurrence.txt': core, ...otherFiles });
}

function createEml(datasetXml: string): string {
  return `<eml:eml xmlns:eml="eml://ecoinformatics.org/eml-2.1.1"><dataset>${datasetXml}</dataset></eml:eml>`;
}

function createGbifArchive(): Uint8Array {
  return createArchive(formatDownload([{}]), {
    [`dataset/${DATASET_KEY}.xml`]: createEml(
      '<title xml:lang="de">F&#252;chse &amp; Dachse</title>',
    ),
  });
}

describe('download formats', () => {
  it('reads a zipped GBIF simple download and credits its institution', async () => {
    await importFile(
      testApp.pool,
      createZip({ '0001-2.csv': formatDownload([{ institutionCode: 'MfN' }]) }),
    );

    expect(await getRecords(testApp)).toMatchObject({
      ...ONE_RECORD_IN_BERLIN,
      credits: [{ source: `MfN (${DATASET_URL})` }],
    });
  });

  it('credits no institution if the rows of a data set name several', async () => {
    await importRecords(testApp.pool, [{ institutionCode: 'MfN' }, { institutionCode: 'ZSM' }]);

    expect((await getRecords(testApp)).credits).toMatchObject([{ source: DATASET_URL }]);
  });

  it('reads a GBIF Darwin Core Archive and credits the published title', async () => {
    await importFile(testApp.pool, createGbifArchive());

    expect(await getRecords(testApp)).toMatchObject({
      ...ONE_RECORD_IN_BERLIN,
      credits: [{ source: `Füchse & Dachse (${DATASET_URL})` }],
    });
  });

  it('prefers the published title to the credit of earlier and later simple downloads', async () => {
    await importRecords(testApp.pool, [{}]);
    await importFile(testApp.pool, createGbifArchive());
    await importRecords(testApp.pool, [{}]);

    expect((await getRecords(testApp)).credits).toMatchObject([
      { source: `Füchse & Dachse (${DATASET_URL})` },
    ]);
  });

  it("reads a publisher's archive, whose licence and title are in eml.xml", async () => {
    const core =
      'occurrenceID\tscientificName\teventDate\tdecimalLatitude\tdecimalLongitude\n' +
      '1\tVulpes vulpes (Linnaeus, 1758)\t2020-05-03\t52.51\t13.39\n';
    const eml = createEml(`<title>Fox survey</title><intellectualRights><para>Licensed under
      <ulink url="http://creativecommons.org/licenses/by/4.0/legalcode"/></para></intellectualRights>`);

    await importFile(testApp.pool, createArchive(core, { 'eml.xml': eml }));

    expect(await getRecords(testApp)).toMatchObject({
      ...ONE_RECORD_IN_BERLIN,
      credits: [{ source: 'Fox survey', licence: 'CC BY 4.0' }],
    });
  });

  it('reads an Atlas of Living Australia download and credits the title in citation.csv', async () => {
    const download = createZip({
      'records.csv':
        '"dataResourceUid","dcterms:license","species","decimalLatitude","decimalLongitude","year","month"\n' +
        '"dr1","CC-BY 3.0 (Au)","Vulpes vulpes","52.51","13.39","2020","5"\n',
      'citation.csv': '"UID","Name"\n"dr1","Foxes, urban"\n',
    });

    await importFile(testApp.pool, download);

    expect(await getRecords(testApp)).toMatchObject({
      ...ONE_RECORD_IN_BERLIN,
      credits: [
        {
          source: 'Foxes, urban (https://collections.ala.org.au/public/show/dr1)',
          licence: 'CC BY 3.0',
        },
      ],
    });
  });

  it('reads a file saved with semicolons and decimal commas', async () => {
    await importFile(testApp.pool, formatDownload([{}]).replaceAll('\t', ';').replaceAll('.', ','));

    expect(await getRecords(testApp)).toMatchObject(ONE_RECORD_IN_BERLIN);
  });
});
