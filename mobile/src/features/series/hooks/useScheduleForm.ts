import { cadenceSchema, normalizeDigits, updateSeriesSchema } from '@dueleaf/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const formSchema = z.object({
  cadence: cadenceSchema,
  dueOffsetDays: z
    .string()
    .trim()
    .overwrite(normalizeDigits)
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(updateSeriesSchema.shape.dueOffsetDays.unwrap()),
});

export type Schedule = z.output<typeof formSchema>;
export type ScheduleForm = UseFormReturn<z.input<typeof formSchema>, unknown, Schedule>;

/** The form of the series fields that a debt's form lacks. */
export function useScheduleForm({ cadence, dueOffsetDays }: Schedule): ScheduleForm {
  return useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { cadence, dueOffsetDays: String(dueOffsetDays) },
  });
}
