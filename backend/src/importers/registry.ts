import { amnioteMapping } from './facts/mappings/amniote';
import { amphiBioMapping } from './facts/mappings/amphiBio';
import { anAgeMapping } from './facts/mappings/anAge';
import { aviListMapping } from './facts/mappings/aviList';
import { avonetMapping } from './facts/mappings/avonet';
import { eltonTraitsMapping } from './facts/mappings/eltonTraits';
import { mammalDiversityMapping } from './facts/mappings/mammalDiversity';
import { createTraitImporter } from './facts/traitImporter';
import type { Importer } from './importer';
import { creditsTableImporter } from './photos/creditsTable';
import { multimediaImporter } from './photos/multimediaTable';
import { recordsImporter } from './records/recordsImporter';
import { checklistImporter } from './taxonomy/darwinCoreChecklist';
import { itisDumpImporter } from './taxonomy/itisDump';
import { nameListImporter } from './taxonomy/nameList';

const TRAIT_MAPPINGS = [
  aviListMapping,
  mammalDiversityMapping,
  eltonTraitsMapping,
  avonetMapping,
  anAgeMapping,
  amnioteMapping,
  amphiBioMapping,
];

/** In import order: the formats that add species come before those that only refer to them. */
export const IMPORTERS: readonly Importer[] = [
  itisDumpImporter,
  checklistImporter,
  recordsImporter,
  nameListImporter,
  ...TRAIT_MAPPINGS.map(createTraitImporter),
  creditsTableImporter,
  multimediaImporter,
];
