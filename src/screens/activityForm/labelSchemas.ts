import { z } from 'zod/v3';

import { limits } from '../../domain/limits.generated';

export const labelSchema = z.string().trim().max(limits.MAX_LABEL_LENGTH, 'validation.tooLong');
export const optionalLabelSchema = labelSchema.transform((label) => label || null);
