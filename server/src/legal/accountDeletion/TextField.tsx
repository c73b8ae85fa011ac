import type { JSX } from 'hono/jsx/jsx-runtime';

interface TextFieldProps {
  name: string;
  label: string;
  inputMode: 'email' | 'numeric';
  autocomplete: 'email' | 'one-time-code';
  value?: string;
  error?: string;
}

export function TextField({
  name,
  label,
  inputMode,
  autocomplete,
  value,
  error,
}: TextFieldProps): JSX.Element {
  const errorId = `${name}-error`;
  return (
    <div class="field">
      <label for={name}>{label}</label>
      <input
        required
        id={name}
        name={name}
        value={value}
        inputmode={inputMode}
        autocomplete={autocomplete}
        autocapitalize="none"
        aria-invalid={error && 'true'}
        aria-describedby={error && errorId}
      />
      {error && (
        <p id={errorId} class="error" role="alert">
          {error}
        </p>
      )}
    </div>
  );
}
