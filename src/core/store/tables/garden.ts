import { foldName } from '../../domain/names';
import type { PlantStatus } from '../../domain/vocabulary';
import { defineTable, field } from '../table';

export const season = defineTable(
  {
    name: field.text,
    year: field.number,
    startDate: field.text,
    endDate: field.optionalText,
    status: field.oneOf(['active', 'archived'], 'active'),
    createdAt: field.instant,
  },
  { derived: { nameKey: ({ name }) => foldName(name) }, twinKey: ({ name }) => foldName(name) },
);

export const region = defineTable(
  { seasonId: field.text, name: field.text, createdAt: field.instant },
  {
    parent: 'seasonId',
    derived: { nameKey: ({ name }) => foldName(name) },
    indexes: ['seasonId'],
    twinKey: ({ seasonId, name }, canonical) => `${canonical(seasonId)}/${foldName(name)}`,
  },
);

export const plant = defineTable(
  {
    seasonId: field.text,
    varietyId: field.text,
    /** Null, or the id of a deleted region, reads as Unassigned. */
    regionId: field.optionalText,
    seedLotId: field.optionalText,
    label: field.text,
    transplantDate: field.optionalText,
    // Two flags rather than one status, so that archiving a plant doesn't erase that it died.
    archived: field.flag,
    died: field.flag,
    diedDate: field.optionalText,
    deathCause: field.optionalText,
    /** Holds harvests that were recorded by variety, and counts as no plant. */
    pooled: field.flag,
    notes: field.optionalText,
    createdAt: field.instant,
  },
  {
    parent: 'seasonId',
    derived: {
      labelKey: ({ label }) => foldName(label),
      status: ({ archived, died }): PlantStatus => (archived ? 'archived' : died ? 'died' : 'growing'),
    },
    indexes: ['seasonId, varietyId', 'varietyId'],
    whenHeld: { archived: true },
  },
);

/** The order of a region's plants or of a season's regions. It has its own row so that a drag edits no plant. */
export const ordering = defineTable(
  {
    seasonId: field.text,
    of: field.oneOf(['plants', 'regions'], 'plants'),
    /** Null for the order of the regions, and for that of the unassigned plants. */
    regionId: field.optionalText,
    ids: field.list,
  },
  { indexes: ['seasonId'] },
);
