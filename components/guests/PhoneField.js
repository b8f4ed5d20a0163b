import { findCallingCode, formatPhone, parsePhoneInput } from '../../lib/domain/phone';
import { useRegionCode } from '../../lib/hooks/forms/useRegionCode';
import { TextField } from '../forms/TextField';

function describeInput(text, formattedPhone, callingCode) {
  if (formattedPhone && formattedPhone !== text) return `Will be saved as ${formattedPhone}.`;
  return callingCode ? `Add the country code unless it is ${callingCode}.` : 'Include the country code.';
}

/** Shows how the number was understood: in the hint while it is typed, and in the field afterwards. */
export function PhoneField({ form, nextName }) {
  const regionCode = useRegionCode();
  const text = form.fieldValues.phone;
  const { phone } = parsePhoneInput(text, regionCode);
  const formattedPhone = phone && formatPhone(phone);

  return (
    <TextField
      form={form}
      name="phone"
      nextName={nextName}
      label="Phone (optional)"
      icon="call-outline"
      hint={describeInput(text, formattedPhone, findCallingCode(regionCode))}
      inputMode="tel"
      formatValue={() => formattedPhone ?? text}
    />
  );
}
