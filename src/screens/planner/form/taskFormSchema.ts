import type { Control } from 'react-hook-form';
import { z } from 'zod/v3';

import type { Language } from '../../../api/generated';
import { limits } from '../../../domain/limits.generated';
import { createOptionalNumberSchema } from '../../../domain/numberSchemas';
import type { Task } from '../../../domain/records';
import {
  convertToDays,
  convertToInterval,
  type RepeatInterval,
} from '../../../domain/taskRecurrence';
import { getMaxDueDate } from '../../../domain/tasks';

type UnconvertedFields = Pick<
  Task,
  'title' | 'plotId' | 'dueDate' | 'activityType' | 'crop' | 'note'
>;

/** Numbers are the text of their fields. A task with an empty `repeatCount` does not repeat. */
export type TaskFormValues = UnconvertedFields & {
  estMin: string;
  repeatCount: string;
  repeatUnit: RepeatInterval['unit'];
};

export type TaskFormOutput = UnconvertedFields & Pick<Task, 'estMin' | 'repeatEveryDays'>;

export type TaskFormControl = Control<TaskFormValues, unknown, TaskFormOutput>;

export function convertToRepeatValues(
  repeatEveryDays: number | null,
): Pick<TaskFormValues, 'repeatCount' | 'repeatUnit'> {
  if (repeatEveryDays === null) return { repeatCount: '', repeatUnit: 'days' };
  const { count, unit } = convertToInterval(repeatEveryDays);
  return { repeatCount: String(count), repeatUnit: unit };
}

export function convertToTaskFormValues(task: Task): TaskFormValues {
  const { title, plotId, dueDate, activityType, crop, note, estMin, repeatEveryDays } = task;
  return {
    title,
    plotId,
    dueDate,
    activityType,
    crop,
    note,
    estMin: estMin > 0 ? String(estMin) : '',
    ...convertToRepeatValues(repeatEveryDays),
  };
}

export function createTaskFormSchema(
  language: Language,
  today: string,
): z.ZodType<TaskFormOutput, z.ZodTypeDef, TaskFormValues> {
  return z
    .object({
      title: z
        .string()
        .trim()
        .min(1, 'planner.errors.titleRequired')
        .max(limits.MAX_LABEL_LENGTH, 'validation.tooLong'),
      plotId: z.string().nullable(),
      dueDate: z
        .string()
        .refine((dueDate) => dueDate <= getMaxDueDate(today), 'planner.errors.dueDateTooFar'),
      activityType: z.custom<TaskFormValues['activityType']>(),
      crop: z.string().nullable(),
      note: z.string().trim().max(limits.MAX_NOTE_LENGTH, 'validation.tooLong'),
      estMin: createOptionalNumberSchema('minutes', language).transform((value) => value ?? 0),
      repeatCount: createOptionalNumberSchema('count', language),
      repeatUnit: z.custom<TaskFormValues['repeatUnit']>(),
    })
    .transform(({ repeatCount: count, repeatUnit: unit, ...fields }, context): TaskFormOutput => {
      const repeatEveryDays = count === null ? null : convertToDays({ count, unit });
      if ((repeatEveryDays ?? 0) > limits.MAX_REPEAT_DAYS) {
        const message = 'planner.errors.repeatTooLong';
        context.addIssue({ code: 'custom', path: ['repeatCount'], message });
      }
      return { ...fields, repeatEveryDays };
    });
}
