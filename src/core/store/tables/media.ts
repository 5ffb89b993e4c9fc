import { MEDIA_OWNERS, PHOTO_ROLES } from '../../domain/vocabulary';
import { defineTable, field } from '../table';

/** The description of a photo or a clip. Its bytes are in a file named by `mediaFileName`. */
export const media = defineTable(
  {
    kind: field.oneOf(['photo', 'audio'], 'photo'),
    format: field.oneOf(['jpg', 'm4a', 'webm'], 'jpg'),
    ownerType: field.oneOf(MEDIA_OWNERS, null),
    ownerId: field.text,
    photoRole: field.oneOf(PHOTO_ROLES, null),
    caption: field.optionalText,
    /** The day on which it was taken. */
    date: field.text,
    byteLength: field.number,
    /** Of the file's bytes, in hex. A download or a restore is checked against it. */
    sha256: field.text,
    width: field.optionalNumber,
    height: field.optionalNumber,
    durationMs: field.optionalNumber,
    createdAt: field.instant,
  },
  { parent: 'ownerId', indexes: ['ownerId, kind, date, createdAt'] },
);
