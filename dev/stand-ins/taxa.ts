import type { Rank, Taxon } from '@spoorbook/contract';

function createTaxon(
  parent: Taxon | null,
  rank: Rank,
  id: string,
  scientificName: string,
  commonName: string | null = null,
): Taxon {
  const ancestry = (parent ? [...parent.ancestry, parent] : []).map((ancestor) => ({
    id: ancestor.id,
    rank: ancestor.rank,
    scientificName: ancestor.scientificName,
    commonName: ancestor.commonName,
  }));
  const isSpecies = rank === 'species';
  return {
    id,
    rank,
    scientificName,
    commonName,
    parentId: parent?.id ?? null,
    ancestry,
    conservationCategory: isSpecies ? 'LC' : null,
    statusSource: isSpecies ? 'Sample status list' : null,
    formerIds: [],
  };
}

export const ANIMALIA = createTaxon(null, 'kingdom', '202423', 'Animalia', 'Animals');
const CHORDATA = createTaxon(ANIMALIA, 'phylum', '158852', 'Chordata', 'Vertebrates and relatives');

export const MAMMALIA = createTaxon(CHORDATA, 'class', '179913', 'Mammalia', 'Mammals');
export const CARNIVORA = createTaxon(MAMMALIA, 'order', '180539', 'Carnivora', 'Carnivores');
export const CANIDAE = createTaxon(
  CARNIVORA,
  'family',
  '180594',
  'Canidae',
  'Dogs, foxes and wolves',
);
export const VULPES = createTaxon(CANIDAE, 'genus', '180603', 'Vulpes', 'Foxes');
export const RED_FOX = createTaxon(VULPES, 'species', '180604', 'Vulpes vulpes', 'Red Fox');
export const ARCTIC_FOX = createTaxon(VULPES, 'species', '622025', 'Vulpes lagopus', 'Arctic Fox');
export const FENNEC_FOX = createTaxon(VULPES, 'species', '621865', 'Vulpes zerda', 'Fennec Fox');
const CANIS = createTaxon(CANIDAE, 'genus', '180595', 'Canis', 'Dogs, wolves and jackals');
export const COYOTE = createTaxon(CANIS, 'species', '180599', 'Canis latrans', 'Coyote');
export const GREY_WOLF = createTaxon(CANIS, 'species', '180596', 'Canis lupus', 'Grey Wolf');
const MUSTELIDAE = createTaxon(CARNIVORA, 'family', '180545', 'Mustelidae', 'Weasels and badgers');
const MELES = createTaxon(MUSTELIDAE, 'genus', '726246', 'Meles');
export const BADGER = createTaxon(MELES, 'species', '621922', 'Meles meles', 'European Badger');

const AVES = createTaxon(CHORDATA, 'class', '174371', 'Aves', 'Birds');
const PELECANIFORMES = createTaxon(AVES, 'order', '174670', 'Pelecaniformes');
const ARDEIDAE = createTaxon(PELECANIFORMES, 'family', '174771', 'Ardeidae', 'Herons and egrets');
const ARDEA = createTaxon(ARDEIDAE, 'genus', '174772', 'Ardea');
export const GREY_HERON = createTaxon(ARDEA, 'species', '174781', 'Ardea cinerea', 'Grey Heron');

const AMPHIBIA = createTaxon(CHORDATA, 'class', '173420', 'Amphibia', 'Amphibians');
const ANURA = createTaxon(AMPHIBIA, 'order', '173423', 'Anura', 'Frogs and toads');
const HYLIDAE = createTaxon(ANURA, 'family', '173497', 'Hylidae', 'Tree frogs');
const PSEUDACRIS = createTaxon(HYLIDAE, 'genus', '173523', 'Pseudacris');
export const SPRING_PEEPER = createTaxon(
  PSEUDACRIS,
  'species',
  '207303',
  'Pseudacris crucifer',
  'Spring Peeper',
);

export const SAMPLE_TAXA = [
  ANIMALIA,
  CHORDATA,
  MAMMALIA,
  CARNIVORA,
  CANIDAE,
  VULPES,
  RED_FOX,
  ARCTIC_FOX,
  FENNEC_FOX,
  CANIS,
  COYOTE,
  GREY_WOLF,
  MUSTELIDAE,
  MELES,
  BADGER,
  AVES,
  PELECANIFORMES,
  ARDEIDAE,
  ARDEA,
  GREY_HERON,
  AMPHIBIA,
  ANURA,
  HYLIDAE,
  PSEUDACRIS,
  SPRING_PEEPER,
];
