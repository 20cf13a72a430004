import path from 'node:path';

import { readAlaTitles, readEmlMetadata } from './datasetMetadata';
import type { Dataset } from '../../db/datasets';
import { requireDecodedText } from '../input/text';
import type { ColumnReader, Row, Table } from '../tables/table';

const PORTALS = [
  { idColumn: 'datasetKey', datasetUrl: 'https://www.gbif.org/dataset/' },
  { idColumn: 'dataResourceUid', datasetUrl: 'https://collections.ala.org.au/public/show/' },
];

interface CollectedDataset extends Omit<Dataset, 'source'> {
  /** Empty if the data set is from no portal. */
  portalId: string;
  /** The datasetName or institutionCode that all its rows share, or ''. */
  sharedName: string;
  isStored: boolean;
}

function getLookupKey(externalId: string, licence: string): string {
  return `${licence}\t${externalId}`;
}

/**
 * Assigns keys to the data sets of a table while its rows are read. A data set is identified by its
 * URL on a portal, or else by the archive's title, the name in its rows or the file name.
 */
export class DatasetCollector {
  /** A data set has one element for each licence. */
  private readonly datasetsById = new Map<string, CollectedDataset[]>();
  private readonly storedKeys: Map<string, number>;
  private readonly readPortalId: ColumnReader;
  private readonly readName: ColumnReader;
  private readonly datasetUrl: string;
  private readonly fileName: string;
  private lastKey: number;

  /** `storedDatasets` is sorted by key. */
  constructor(
    private readonly table: Table,
    storedDatasets: readonly Dataset[],
    private readonly archiveTitle: string | undefined,
  ) {
    const portal = PORTALS.find(({ idColumn }) => table.hasColumns(idColumn));
    this.datasetUrl = portal?.datasetUrl ?? '';
    this.readPortalId = portal ? table.createColumnReader(portal.idColumn) : () => '';
    this.readName = table.createColumnReader('datasetName', 'institutionCode');
    // The query string of a download URL can hold a token.
    this.fileName = path.basename(table.file.name.replace(/\?.*/, ''));
    this.storedKeys = new Map(
      storedDatasets.map(({ externalId, licence, key }) => [
        getLookupKey(externalId, licence),
        key,
      ]),
    );
    this.lastKey = storedDatasets.at(-1)?.key ?? 0;
  }

  findOrAddKey(row: Row, licence: string): number {
    const portalId = this.readPortalId(row);
    const name = this.readName(row);
    const id = portalId || (this.archiveTitle ?? (name || this.fileName));
    const variants = this.datasetsById.get(id) ?? [];
    let dataset = variants.find((variant) => variant.licence === licence);
    if (dataset === undefined) {
      const externalId = portalId ? this.datasetUrl + portalId : id;
      const storedKey = this.storedKeys.get(getLookupKey(externalId, licence));
      const key = storedKey ?? ++this.lastKey;
      const isStored = storedKey !== undefined;
      dataset = structuredClone({ key, externalId, licence, portalId, sharedName: name, isStored });
      this.datasetsById.set(structuredClone(id), [...variants, dataset]);
    } else if (dataset.sharedName !== name) {
      dataset.sharedName = '';
    }
    return dataset.key;
  }

  /** Returns the new data sets, and the stored ones whose published title this download has. */
  async listChanges(): Promise<Dataset[]> {
    const { file } = this.table;
    const alaTitles = await readAlaTitles(file);
    const datasets = [...this.datasetsById.values()].flat();
    const changes: Dataset[] = [];
    for (const { portalId, sharedName, isStored, ...dataset } of datasets) {
      const title =
        alaTitles.get(portalId) ?? (await readEmlMetadata(file, `dataset/${portalId}.xml`)).title;
      const name = title ?? sharedName;
      // Portals publish some names with encoding damage. The URL alone identifies the data set.
      const hasUsableName = portalId !== '' && name !== '' && !name.includes('\uFFFD');
      const source = hasUsableName ? `${name} (${dataset.externalId})` : dataset.externalId;
      if (!isStored || title !== undefined) {
        changes.push({ ...dataset, source: requireDecodedText(source) });
      }
    }
    return changes;
  }
}
