import { TextField } from '../forms/TextField';

/** The partner code and username, which together name an account. */
export function AccountFields({ form, nextName }) {
  return (
    <>
      <TextField
        form={form}
        name="partner_code"
        nextName="username"
        label="Partner code"
        icon="business-outline"
        autoCapitalize="characters"
      />
      <TextField
        form={form}
        name="username"
        nextName={nextName}
        label="Username"
        icon="person-outline"
        autoCapitalize="none"
        autoComplete="username"
      />
    </>
  );
}
