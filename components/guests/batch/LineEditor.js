import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { createGuestFormSchema } from '../../../lib/domain/formSchemas/guestForms';
import { useRegionCode } from '../../../lib/hooks/forms/useRegionCode';
import { useSubmitForm } from '../../../lib/hooks/forms/useSubmitForm';
import { describeLineProblem, formatLineCells, formatLineNumber } from '../../../lib/text/pastedGuests';
import { Notice } from '../../ui/Notice';
import { GuestForm } from '../GuestForm';

/** One line of the list in the guest form. */
export function LineEditor({ line, draft, tourView, onClose }) {
  const form = useSubmitForm({
    schema: createGuestFormSchema(useRegionCode()),
    defaultValues: line.fields,
    onSubmit: (values) => draft.correctLine(line, values, form.fieldValues),
    onSuccess: onClose,
  });

  // Submitting fields that the schema has refused only shows their errors.
  const showFieldErrors = useLatestCallback(form.submitForm);
  useEffect(() => {
    if (!line.values) showFieldErrors();
  }, [line.values, showFieldErrors]);

  function handleRemove() {
    draft.removeLines([line]);
    onClose();
  }

  return (
    <GuestForm
      form={form}
      tourView={tourView}
      title={formatLineNumber(line)}
      subtitle="Add several guests"
      submitLabel={line.problem === 'full_name_repeated' ? 'Keep as another guest' : 'Keep in the list'}
      onBack={onClose}
    >
      <Notice
        tone="neutral"
        icon="clipboard-outline"
        title={(line.values || line.status !== 'invalid') && describeLineProblem(line)}
        message={formatLineCells(line)}
        actions={[{ label: 'Remove this line', onPress: handleRemove }]}
      />
    </GuestForm>
  );
}
