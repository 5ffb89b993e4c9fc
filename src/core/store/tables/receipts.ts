import { defineTable, field } from '../table';

/** Says that a media file is on the server. The app writes it, so it shares no row with the grower's caption. */
export const receipt = defineTable({ mediaId: field.text, remoteKey: field.text }, { indexes: ['mediaId'] });
