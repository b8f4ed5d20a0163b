import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';

import { MAX_REJECT_REASON_LENGTH, REJECT_FORM_SCHEMA } from '../../lib/domain/formSchemas/guestForms';
import { useSubmitForm } from '../../lib/hooks/forms/useSubmitForm';
import { useKeyboardHeight } from '../../lib/hooks/ui/useKeyboardHeight';
import { TextField } from '../forms/TextField';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ChoiceChips } from '../ui/ChoiceChips';

const REASON_OPTIONS = ['No valid ID', 'Unpaid booking', 'Safety concern', 'Wrong date'].map((reason) => ({
  value: reason,
  label: reason,
}));

export function RejectForm({ initialReason, onReasonChange, onReject, onCancel }) {
  const form = useSubmitForm({
    schema: REJECT_FORM_SCHEMA,
    defaultValues: { reject_reason: initialReason },
    onSubmit: ({ reject_reason }) => onReject(reject_reason),
  });
  const typedReason = useWatch({ control: form.control, name: 'reject_reason' });
  // Above the keyboard there is room only for the field and the buttons.
  const hasCommonReasons = useKeyboardHeight() === 0;

  const handleReasonChange = useLatestCallback(onReasonChange);
  useEffect(() => {
    handleReasonChange(typedReason);
  }, [handleReasonChange, typedReason]);

  return (
    <>
      {hasCommonReasons && (
        <ChoiceChips
          label="Common reasons"
          options={REASON_OPTIONS}
          selectedValues={[typedReason]}
          onSelect={(reason) => form.setValue('reject_reason', reason, { shouldValidate: true })}
        />
      )}
      <TextField
        form={form}
        name="reject_reason"
        label="Reason"
        counterLimit={MAX_REJECT_REASON_LENGTH}
        inputComponent={BottomSheetTextInput}
        multiline
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
      />
      <ButtonRow secondary={<Button label="Cancel" variant="outlined" onPress={onCancel} />}>
        <Button label="Reject guest" variant="destructive" onPress={form.submitForm} />
      </ButtonRow>
    </>
  );
}
