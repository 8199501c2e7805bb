import { dueDateError, HEALTH_LIMITS, healthEntryFields, textField, type HealthEntry } from '@pet-social/domain';
import { photoValue } from '@/components/media/photo-field';

const fields = healthEntryFields.omit({ beforeMediaId: true, afterMediaId: true }).extend({
  title: textField({ label: 'Title', max: HEALTH_LIMITS.title }),
  before: photoValue,
  after: photoValue,
});

/** The form's rules. A vaccination with no title is named after its vaccine. */
export function entrySchema(saved: HealthEntry | undefined): typeof fields {
  return fields
    .overwrite((entry) =>
      entry.type === 'vaccination' ? { ...entry, title: entry.title || (entry.vaccine ?? '') } : entry,
    )
    .superRefine((entry, context) => {
      const refuse = (field: keyof typeof entry, message: string): void =>
        context.addIssue({ code: 'custom', path: [field], message });
      if (entry.title === '' && entry.type === 'vaccination') refuse('vaccine', 'Name the vaccine, or give a title.');
      else if (entry.title === '') refuse('title', 'Title is required.');
      const dueError = dueDateError(entry, saved);
      if (dueError) refuse('nextDueDate', dueError);
    });
}
