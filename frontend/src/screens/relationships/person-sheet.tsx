import { FormField } from '@/components/form-field';
import { SaveOrDelete } from '@/components/save-or-delete';
import { Sheet } from '@/components/sheet';
import { deletePerson, savePerson } from '@/db/functions/person';
import type { ExternalPerson } from '@/db/schema';
import { personSchema } from '@/domain/schemas/person';
import { useDraftForm } from '@/hooks/use-draft-form';
import { write } from '@/hooks/write';

export function PersonSheet({
  person,
  onClose,
}: {
  person?: ExternalPerson;
  onClose: () => void;
}) {
  const { control, submit } = useDraftForm(
    `person:${person?.id ?? 'new'}`,
    personSchema,
    person ?? { name: '', relation: '', notes: '' },
  );

  const save = submit(async (details) => {
    const saved = await write(savePerson, { ...details, id: person?.id });
    if (saved) onClose();
    return saved;
  });

  async function remove({ id, name }: ExternalPerson) {
    if (
      await write(
        deletePerson,
        { id },
        { done: `Deleted ${name}`, undoable: true },
      )
    )
      onClose();
  }

  return (
    <Sheet
      title={person?.name ?? 'New person'}
      onClose={onClose}
      footer={
        <SaveOrDelete
          onSave={save}
          onDelete={person && (() => remove(person))}
        />
      }
    >
      <FormField
        control={control}
        name="name"
        label="Name"
        autoFocus={!person}
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="relation"
        label="Relation"
        placeholder="Sister, neighbour, colleague"
      />
      <FormField
        control={control}
        name="notes"
        label="Notes"
        hint="What they know, what they call you, how to be around them."
        multiline
        numberOfLines={6}
      />
    </Sheet>
  );
}
