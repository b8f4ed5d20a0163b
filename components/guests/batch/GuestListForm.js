import { GUEST_LIST_FORM_SCHEMA } from '../../../lib/domain/formSchemas/guestListForm';
import { selectLines } from '../../../lib/domain/pastedGuests/preview';
import { useSubmitForm } from '../../../lib/hooks/forms/useSubmitForm';
import { useWindowSize } from '../../../lib/hooks/ui/useWindowSize';
import { formatCount } from '../../../lib/text/counts';
import { useFieldStyles } from '../../forms/fieldStyles';
import { FormScreen } from '../../forms/FormScreen';
import { TextField } from '../../forms/TextField';
import { Notice } from '../../ui/Notice';

const EXAMPLE_LIST = 'Anna Müller, 2, +49 171 3920045\nDaniel O’Brien, 1, Wheelchair\nMei Chen';
// The field scrolls, and this share of the window fits above the keyboard.
const FIELD_HEIGHT_RATIO = 0.3;

/** After a batch, `outcome` has its `addedCount`, and the `skippedLines` that `text` still holds. */
export function GuestListForm({ text, subtitle, outcome, onSubmit }) {
  const fieldStyles = useFieldStyles();
  const height = useWindowSize().height * FIELD_HEIGHT_RATIO;
  const hasUnsavedBookings = !outcome || selectLines(outcome.skippedLines, 'invalid').length > 0;
  const form = useSubmitForm({
    schema: GUEST_LIST_FORM_SCHEMA,
    defaultValues: { text },
    recordValues: { text: hasUnsavedBookings ? '' : text },
    onSubmit: (values) => values.text,
    onSuccess: onSubmit,
  });

  return (
    <FormScreen form={form} title="Add several guests" subtitle={subtitle} submitLabel="Preview">
      {outcome && (
        <Notice
          title={`${formatCount(outcome.addedCount, 'guest')} added`}
          message="What is left below wasn’t added. Preview shows why."
        />
      )}
      <TextField
        form={form}
        name="text"
        label="One booking a line"
        placeholder={EXAMPLE_LIST}
        hint="Type them, or paste from a spreadsheet or an email. A line needs a name, and can have a party size, phone, reference and remark, in any order."
        multiline
        autoFocus={!outcome}
        autoCapitalize="words"
        autoCorrect={false}
        style={[fieldStyles.input, fieldStyles.multilineInput, { height }]}
      />
    </FormScreen>
  );
}
