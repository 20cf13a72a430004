import type { Importer } from './importer';
import { recordsImporter } from './records/recordsImporter';

/** In import order: taxonomy first, because the other formats refer to its names. */
export const IMPORTERS: readonly Importer[] = [recordsImporter];
