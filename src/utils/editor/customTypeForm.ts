import { z } from 'zod';

import { typeCategorySchema } from '@/types/records/catalog';
import { createRequiredTextSchema } from '@/utils/fieldSchemas';

export const customTypeFormSchema = z.object({
  name: createRequiredTextSchema('Enter a name'),
  category: typeCategorySchema,
  isGuitarLike: z.boolean(),
});

export type CustomTypeFormValues = z.infer<typeof customTypeFormSchema>;
