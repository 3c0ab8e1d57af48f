import { z } from 'zod/v3';

import { limits } from './limits.generated';
import { PLACE_KINDS } from './mapItems';

/** Error messages are i18n keys. */
export const placeFormSchema = z
  .object({
    kind: z.enum(PLACE_KINDS),
    name: z
      .string()
      .trim()
      .min(1, 'map.form.nameRequired')
      .max(limits.MAX_NAME_LENGTH, 'validation.tooLong'),
    openingNote: z.string().trim().max(limits.MAX_OPENING_NOTE_LENGTH, 'validation.tooLong'),
    coordinate: z.object({ lat: z.number(), lng: z.number() }),
  })
  .transform(({ coordinate, openingNote, ...fields }) => ({
    ...fields,
    ...coordinate,
    openingNote: openingNote || null,
  }));

export type PlaceFields = z.output<typeof placeFormSchema>;
