import { formatTable } from './importFixture';

/** Returns a function that formats a table whose rows override `defaultRow`. */
function createTableFormatter(defaultRow: object, delimiter: string) {
  return (...rows: object[]) =>
    formatTable(
      rows.map((row) => ({ ...defaultRow, ...row })),
      delimiter,
    );
}

export const formatAnAge = createTableFormatter(
  {
    Class: 'Mammalia',
    Order: 'Carnivora',
    Genus: 'Vulpes',
    Species: 'vulpes',
    'Common name': '',
    'Gestation/Incubation (days)': 50,
    'Litter/Clutch size': 4,
    'Adult weight (g)': 5000.5,
    'Maximum longevity (yrs)': 20.5,
    'Data quality': 'acceptable',
  },
  '\t',
);

export const formatAmniote = createTableFormatter(
  {
    class: 'Mammalia',
    order: 'Carnivora',
    genus: 'Vulpes',
    species: 'vulpes',
    female_maturity_d: -999,
    litter_or_clutch_size_n: -999,
    adult_body_mass_g: 4500,
    maximum_longevity_y: 20,
    longevity_y: 14,
    gestation_d: -999,
    incubation_d: 'NA',
    adult_svl_cm: 60.5,
  },
  ',',
);

export const formatEltonTraits = createTableFormatter(
  {
    Scientific: 'Vulpes vulpes',
    ...Object.fromEntries(
      ['Inv', 'Vect', 'Vfish', 'Vunk', 'Scav', 'Nect', 'Seed', 'PlantO'].map((food) => [
        `Diet-${food}`,
        0,
      ]),
    ),
    'Diet-Vend': 80,
    'Diet-Fruit': 20,
    'Diet-Source': 'Ref_1',
    'Diet-Certainty': 'ABC',
    'Activity-Nocturnal': 1,
    'Activity-Crepuscular': 1,
    'Activity-Diurnal': 0,
    'Activity-Certainty': 'ABC',
    'BodyMass-Value': 5400,
    'BodyMass-SpecLevel': 1,
  },
  '\t',
);

export const formatAvonet = createTableFormatter(
  {
    Species1: 'Turdus merula',
    'Wing.Length': 125.5,
    Mass: 100,
    'Mass.Source': 'Dunning',
    'Traits.inferred': 'NA',
    Habitat: 'Forest',
    Migration: 1,
    'Trophic.Niche': 'Frugivore',
  },
  ',',
);

export const formatAmphiBio = createTableFormatter(
  {
    Species: 'Bufo bufo',
    Ter: 1,
    Aqu: 'NA',
    Body_mass_g: 160,
    Body_size_mm: 140,
    Longevity_max_y: 35,
    Litter_size_max_n: 'NA',
    OBS: '',
  },
  ',',
);

export const formatMammalDiversity = createTableFormatter(
  {
    sciName: 'Vulpes_vulpes',
    mainCommonName: 'Common Fox',
    otherCommonNames: 'Reynard|Tod',
    countryDistribution: 'United Kingdom|France|Spain?',
    continentDistribution: 'Europe',
    iucnStatus: 'VU (as Vulpes fulva)',
  },
  ',',
);

export const formatChecklist = createTableFormatter(
  { taxonID: '', scientificName: '', taxonRank: 'species', kingdom: 'Animalia' },
  '\t',
);

interface ItisUnit {
  tsn: number | string;
  name: string;
  parentTsn?: number;
  rankId?: number;
  usage?: string;
  kingdomId?: number;
}

export function formatItisUnits(...units: ItisUnit[]): string {
  return units
    .map(
      ({ tsn, name, parentTsn = 0, rankId = 220, usage = 'valid', kingdomId = 5 }) =>
        `${tsn}||||||||||${usage}|||||||${parentTsn}|||${kingdomId}|${rankId}|||${usage}|${name}\n`,
    )
    .join('');
}

interface ArchiveTable {
  rowType: string;
  location: string;
  /** The terms of the columns after the id column. */
  terms: string[];
}

/** Returns a meta.xml that declares comma-separated tables without headers. */
export function formatArchiveDescriptor(core: ArchiveTable, extension: ArchiveTable): string {
  const formatElement = (
    tag: string,
    idTag: string,
    { rowType, location, terms }: ArchiveTable,
  ) => {
    const fields = terms.map(
      (term, index) => `<field index="${index + 1}" term="http://rs.tdwg.org/dwc/terms/${term}"/>`,
    );
    return `<${tag} rowType="http://rs.tdwg.org/dwc/terms/${rowType}">
      <files><location>${location}</location></files><${idTag} index="0"/>${fields.join('')}
    </${tag}>`;
  };
  return `<?xml version="1.0"?>
    <archive xmlns="http://rs.tdwg.org/dwc/text/">
      ${formatElement('core', 'id', core)}${formatElement('extension', 'coreid', extension)}
    </archive>`;
}
